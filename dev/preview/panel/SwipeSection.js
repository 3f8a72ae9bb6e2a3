export default function SwipeSection() {
  return null;
}
