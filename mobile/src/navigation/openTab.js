/** Closes all full screens and shows `tabName`, optionally at its nested `screen`. */
export function openTab(navigation, tabName, screen, params) {
  navigation.navigate(
    'Tabs',
    { screen: tabName, params: screen && { screen, params, pop: true } },
    { pop: true },
  );
}
