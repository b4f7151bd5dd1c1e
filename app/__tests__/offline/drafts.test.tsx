import {NavigationRouteContext} from '@react-navigation/native';
import {act} from '@testing-library/react-native';
import * as z from 'zod';
import {signOut} from '../../redux/actions/session';
import {useSchemaForm} from '../../utils/useSchemaForm';
import {settle, signedInPhone} from '../support';

jest.useFakeTimers();

const NOTE = {text: '', rating: 3};
const TYPED = 'Strong finish';

const openForm = (phone, values = NOTE, camelId = 'sabha') => {
  const {result, unmount} = phone.renderHook(
    () => {
      const {form, submit} = useSchemaForm(z.any(), values, jest.fn());
      return {form, submit, isDirty: form.formState.isDirty};
    },
    ({children}) => (
      <NavigationRouteContext value={{name: 'NoteForm', params: {camelId}}}>
        {children}
      </NavigationRouteContext>
    ),
  );
  const {form, submit, isDirty} = result.current;
  return {
    shown: form.getValues(),
    isDirty,
    type: field => act(() => form.setValue(field, TYPED)),
    save: () => act(async () => submit.run()),
    close: unmount,
  };
};

const turnAway = async ({phone, owner}) => {
  await phone.setOnline(false);
  owner.revokeOtherTokens();
  await phone.setOnline(true);
};

const interrupted = async (interrupt = turnAway, values = NOTE) => {
  const world = await signedInPhone();
  const form = openForm(world.phone, values);
  form.type(Object.keys(values)[0]);
  await interrupt(world, form);
  form.close();
  await settle();
  return world;
};

test('text typed before a 401 comes back once, unsaved, beside what changed elsewhere', async () => {
  const {phone, owner} = await interrupted();
  await phone.signIn(owner);

  const form = openForm(phone, {...NOTE, rating: 5});
  expect(form).toMatchObject({shown: {text: TYPED, rating: 5}, isDirty: true});
  form.close();
  expect(openForm(phone).shown).toEqual(NOTE);
});

test('it shows for no other user and no other camel', async () => {
  const {phone, owner, server} = await interrupted();
  await phone.signIn(await server.signUp());
  expect(openForm(phone).shown).toEqual(NOTE);

  await phone.dispatch(signOut());
  await phone.signIn(owner);
  expect(openForm(phone, NOTE, 'wadha').shown).toEqual(NOTE);
  expect(openForm(phone).shown.text).toBe(TYPED);
});

test.each([
  ['a password', turnAway, {newPassword: ''}],
  ['text left by signing out', ({phone}) => phone.dispatch(signOut()), NOTE],
  [
    'text that was saved',
    async (world, form) => {
      await form.save();
      await turnAway(world);
    },
    NOTE,
  ],
])('%s is not kept', async (_name, interrupt, values) => {
  const {phone, owner} = await interrupted(interrupt, values);
  await phone.signIn(owner);
  expect(openForm(phone, values).shown).toEqual(values);
});
