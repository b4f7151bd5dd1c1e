import './banner.css';
import {dismissBanner, tap, useBanner} from './notifications';

const Banners = () => {
  const {message} = useBanner();

  return (
    message && (
      <aside
        key={message.seq}
        className="banner"
        aria-label="Notification"
        dir="auto">
        <button className="banner-text" onClick={() => tap(message.target)}>
          <strong>{message.title}</strong> {message.body}
        </button>
        <button aria-label="Dismiss notification" onClick={dismissBanner}>
          ×
        </button>
      </aside>
    )
  );
};

export default Banners;
