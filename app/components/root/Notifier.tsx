import type {PushMessage, PushTarget} from '@midmar/core';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext';
import {rootNavigator} from '../../navigation/routes';
import {getPushReceiver} from '../../redux/actions/push';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectLiveRound} from '../../redux/selectors';
import {ignore} from '../../redux/sync/background';
import type {PermissionService} from '../../services/permissions';

const open = (target: PushTarget) => {
  if (target.screen === 'device') {
    rootNavigator.navigate(
      'DeviceDetail',
      {deviceId: target.deviceId},
      {pop: true},
    );
  } else {
    const {screen, ...round} = target;
    rootNavigator.navigate(
      screen === 'liveRace' ? 'LiveRace' : 'RaceResults',
      round,
      {pop: true},
    );
  }
};

const askIfNeeded = async (permissions: PermissionService) => {
  if ((await permissions.check('notifications')) === 'askable') {
    await permissions.request('notifications');
  }
};

/** Shows the signed-in user's push messages, opens what a tapped one points to, and follows a live round. */
const Notifier = () => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {notifications, permissions} = useServices();
  const {id: roundId, raceId, name} = useAppSelector(selectLiveRound) ?? {};
  const inForeground = useAppSelector(state => state.connection.inForeground);
  const asked = useRef<Promise<void>>(null);

  useEffect(() => notifications.onTap(open), [notifications]);

  useEffect(() => {
    const show = async (message: PushMessage) => {
      await (asked.current ??= askIfNeeded(permissions).catch(ignore));
      await notifications.show(message, t('notifications.channel'));
    };
    return dispatch(getPushReceiver()).onMessage(
      message => void show(message).catch(ignore),
    );
  }, [dispatch, notifications, permissions, t]);

  // Android lets only an app in view start a foreground service.
  useEffect(() => {
    if (roundId && raceId && inForeground) {
      const notice = {
        title: t('notifications.following', {round: name}),
        body: t('notifications.followingBody'),
        target: {screen: 'liveRace', raceId, roundId} as const,
      };
      notifications
        .startFollowing(notice, t('notifications.followingChannel'))
        .catch(ignore);
    }
  }, [notifications, roundId, raceId, name, inForeground, t]);

  useEffect(() => {
    if (roundId) {
      return () => void notifications.stopFollowing().catch(ignore);
    }
  }, [notifications, roundId]);

  return null;
};

export default Notifier;
