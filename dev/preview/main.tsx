// On a desk the phone is this same page in a narrow frame, so the app measures a phone's window.
const wide = matchMedia('(min-width: 760px) and (min-height: 480px)');
wide.addEventListener('change', () => location.reload());

// A phone has its fonts at hand, where a browser would first lay the text out in others.
document.fonts.forEach(font => void font.load());

void Promise.all([
  // React makes Errors as it loads. Under DevTools, one made at the top level has the whole bundle parsed again.
  import('react-dom/client'),
  wide.matches ? import('./desk/Desk') : import('./Phone'),
]).then(([{createRoot}, {default: Page}]) =>
  createRoot(document.getElementById('root') as HTMLElement).render(<Page />),
);
