import {DEMO_LOGIN} from '../../demo/login.ts';
import Controls from './Controls';
import './desk.css';

const Desk = () => (
  <main className="desk">
    <iframe title="Phone" src={location.href} />
    <aside>
      <h1>Midmar preview</h1>
      <p>
        Demo stable: <code>{DEMO_LOGIN.email}</code>
        <br />
        Password: <code>{DEMO_LOGIN.password}</code>
      </p>
      <Controls />
    </aside>
  </main>
);

export default Desk;
