import type {CommandKind, DeviceCommand} from '@midmar/core';
import {useState} from 'react';
import {sendCommand} from '../../redux/actions/devices';
import {useAppDispatch, useAppSelector, useCommand} from '../../redux/hooks';
import {selectIsOffline} from '../../redux/selectors';
import {useAction} from '../../utils/useAction';

/** Sends a control's commands, and follows the latest until it is acknowledged or has failed. */
export const useCommander = (deviceId: string) => {
  const dispatch = useAppDispatch();
  const offline = useAppSelector(selectIsOffline);
  const [sent, setSent] = useState<DeviceCommand>();
  const command = useCommand(sent?.id).data ?? sent;
  const send = useAction(async (kind: CommandKind) => {
    setSent(undefined);
    setSent(await dispatch(sendCommand(deviceId, {kind})));
  });
  return {
    send,
    command,
    offline,
    busy: !offline && (send.pending || command?.status === 'pending'),
  };
};
