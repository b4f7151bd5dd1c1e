import {NavigationRouteContext} from '@react-navigation/native';
import {useContext, useEffect, useEffectEvent, useState} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {useStore} from 'react-redux';
import type {RootState} from '../redux/store';
import {changedFrom} from '../redux/sync/editInput';

/** The changed fields, by user and form. They are never stored. */
const drafts = new Map<string, FieldValues>();

/**
 * Keeps what was typed into a screen's form when the server ends the sign-in,
 * and puts it back when the same user next opens that form. Passwords are not kept.
 */
export const useKeptDraft = <Typed extends FieldValues, Clean>({
  formState: {defaultValues, isSubmitSuccessful},
  getValues,
  reset,
}: UseFormReturn<Typed, unknown, Clean>) => {
  const store = useStore<RootState>();
  const route = useContext(NavigationRouteContext);
  const shown: FieldValues = defaultValues ?? {};
  const [key] = useState(() => {
    const userId = store.getState().session.account?.user.id;
    const fields = Object.keys(shown).join();
    return userId && route && !/password/i.test(fields)
      ? JSON.stringify([userId, route.name, route.params, fields])
      : null;
  });

  const keep = useEffectEvent((under: string) => {
    if (store.getState().session.expiredEmail && !isSubmitSuccessful) {
      drafts.set(under, changedFrom<FieldValues>(shown, getValues()));
    }
  });

  useEffect(() => {
    if (key) {
      if (drafts.has(key)) {
        reset({...getValues(), ...drafts.get(key)}, {keepDefaultValues: true});
        drafts.delete(key);
      }
      return () => keep(key);
    }
  }, [key, getValues, reset]);
};
