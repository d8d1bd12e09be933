import type {CSSProperties, ReactNode} from 'react';
import {useStore} from 'zustand';
import {TALLY_COLORS} from '../../components/Screens/Tally/tallyColors';
import {DARK_COLORS} from '../../styles/colors';
import type {TallyState} from '../../types/switcher';
import type {SimulatedPhone} from '../phone/simulatedPhone';
import './lockScreen.css';

function getTallyProps(tallyState: TallyState): {'data-tally': TallyState; style: CSSProperties} {
  const {surface, content} = TALLY_COLORS[tallyState];
  return {
    'data-tally': tallyState,
    style: {backgroundColor: DARK_COLORS[surface], color: DARK_COLORS[content]},
  };
}

interface LockScreenProps {
  phone: SimulatedPhone;
  children: ReactNode;
}

/** Draws only what the app has passed to the notification and Live Activity adapters. */
const LockScreen = ({phone, children}: LockScreenProps) => {
  const {isLocked, notifications, liveActivity} = useStore(phone.store);
  return (
    <>
      <div className="locked-app" inert={isLocked} aria-hidden={isLocked}>
        {children}
      </div>
      {isLocked && (
        <section className="lock-screen" aria-label="Lock screen">
          <h2>Locked</h2>
          {liveActivity && (
            <article
              className="live-activity"
              aria-label="Live Activity"
              {...getTallyProps(liveActivity.isStale ? 'unknown' : liveActivity.tallyState)}>
              <span>{liveActivity.inputName}</span>
              <strong>
                {liveActivity.isStale ? liveActivity.staleLabel : liveActivity.stateLabel}
              </strong>
            </article>
          )}
          {notifications.map(({id, channelName, title, body, tallyState, action}) => (
            <article key={id} className="notification" aria-label={`Notification: ${channelName}`}>
              <span className="notification-icon" {...(tallyState && getTallyProps(tallyState))} />
              <p>
                <strong>{title}</strong>
                {body}
              </p>
              {action && (
                <button onClick={() => phone.pressNotificationAction(action.id)}>
                  {action.label}
                </button>
              )}
            </article>
          ))}
          <button className="unlock" onClick={() => phone.store.setState({isLocked: false})}>
            Unlock
          </button>
        </section>
      )}
    </>
  );
};

export default LockScreen;
