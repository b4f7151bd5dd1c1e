import {createRoot} from 'react-dom/client';

// On a desk the phone is this same page in a narrow frame, so the app measures a phone's window.
const wide = matchMedia('(min-width: 760px) and (min-height: 480px)');
wide.addEventListener('change', () => location.reload());

const {default: Page} = wide.matches
  ? await import('./desk/Desk')
  : await import('./Phone');

createRoot(document.getElementById('root') as HTMLElement).render(<Page />);
