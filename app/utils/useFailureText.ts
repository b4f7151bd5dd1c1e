import {useTranslation} from 'react-i18next';
import {useFormat} from '../context/FormatContext';
import type {Failure} from '../models/failure';

/** A wait is rounded up, so that trying again after it works. */
const waitMsOf = (seconds: number) =>
  (seconds < 60 ? Math.ceil(seconds) : Math.ceil(seconds / 60) * 60) * 1000;

/** Says in the user's language why something failed. */
export const useFailureText = () => {
  const {t} = useTranslation();
  const format = useFormat();

  return ({code, camels = [], fields = [], retryAfterS = 1}: Failure): string =>
    [
      t(`failures.${code}`, {
        camels: format.list(camels.map(camel => camel.name)),
        wait: format.span(waitMsOf(retryAfterS)),
      }),
      ...fields.map(({field, problem, limit}) =>
        t(`problems.${problem}`, {
          label: t(`edits.fields.${field.split('.').at(-1)}`, {
            defaultValue: field,
          }),
          limit,
        }),
      ),
    ].join('\n');
};
