/** The sidebar. An entry whose `section` is the name of a queue shows the size of that queue. */
export const NAVIGATION = [
  { section: 'orders', label: 'Order lookup', href: '/admin', icon: 'search-outline' },
  { section: 'chats', label: 'Chats', href: '/admin/chats', icon: 'chatbubbles-outline' },
  { section: 'disputes', label: 'Disputes', href: '/admin/disputes', icon: 'swap-horizontal' },
  { section: 'reviews', label: 'Payments', href: '/admin/reviews', icon: 'card-outline' },
  {
    section: 'ticketCheck',
    label: 'Check a ticket',
    href: '/admin/ticket-check',
    icon: 'qr-code-outline',
  },
  { section: 'hours', label: 'Support hours', href: '/admin/hours', icon: 'time-outline' },
  { section: 'audit', label: 'Audit log', href: '/admin/audit', icon: 'list-outline' },
];
