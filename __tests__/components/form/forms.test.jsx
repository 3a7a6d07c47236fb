import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { z } from 'zod';
import { CodeField } from '../../../src/components/form/CodeField';
import { ErrorText } from '../../../src/components/form/ErrorText';
import { Field } from '../../../src/components/form/Field';
import { useLeaveGuard } from '../../../src/components/form/useLeaveGuard';
import { Page } from '../../../src/components/nav/Page';
import { Button } from '../../../src/components/ui/Button';
import { useForm } from '../../../src/hooks/useForm';
import { tap } from '../../../test/app/gestures';
import { renderWithServices } from '../../../test/app/renderWithServices';

const Stack = createNativeStackNavigator();
const schema = z.object({ name: z.string().trim().min(1, 'Give it a name.') });
const save = jest.fn();

function Start({ navigation }) {
  return <Button label="Edit" onPress={() => navigation.navigate('Editor')} />;
}

function Editor({ navigation }) {
  const form = useForm({
    schema,
    initialValues: { name: '' },
    async onSubmit(values) {
      await save(values);
      navigation.goBack();
    },
  });
  useLeaveGuard(form.isDirty);
  return (
    <Page title="Editor" footer={<Button label="Save" onPress={form.submit} />}>
      <Field label="Name" {...form.field('name')} />
      <ErrorText message={form.formError} />
    </Page>
  );
}

const typeName = name =>
  fireEvent.changeText(screen.getByLabelText('Name'), name);

describe('a form on a pushed screen', () => {
  beforeEach(async () => {
    save.mockReset();
    await renderWithServices(
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Start" component={Start} />
        <Stack.Screen name="Editor" component={Editor} />
      </Stack.Navigator>,
    );
    await tap('Edit');
  });

  test('says what is wrong and sends nothing', async () => {
    await tap('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Give it a name.');
    expect(save).not.toHaveBeenCalled();
  });

  test('moves to the field that is wrong', async () => {
    TextInput.prototype.focus.mockClear();
    await tap('Save');
    const [focused] = TextInput.prototype.focus.mock.contexts;
    expect(focused.props['aria-label']).toBe('Name');
  });

  test('keeps what was typed when the save is refused', async () => {
    save.mockRejectedValue(new Error('That name is taken.'));
    typeName('Sam');
    await tap('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('That name is taken.');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sam');
  });

  test('saves once when Save is tapped twice', async () => {
    save.mockReturnValue(new Promise(() => {}));
    typeName(' Sam ');
    await tap('Save');
    await tap('Save');
    expect(save.mock.calls).toEqual([[{ name: 'Sam' }]]);
  });

  test('leaves without a question after saving', async () => {
    typeName('Sam');
    await tap('Save');
    expect(
      await screen.findByRole('button', { name: 'Edit' }),
    ).toBeOnTheScreen();
  });

  test('leaves unsaved edits only after asking', async () => {
    typeName('Sam');
    await tap('Back');
    await tap('Discard changes');
    expect(
      await screen.findByRole('button', { name: 'Edit' }),
    ).toBeOnTheScreen();
  });
});

test('a code pasted with a dash and in small letters is taken', async () => {
  const onFilled = jest.fn();
  await renderWithServices(
    <CodeField
      label="Code"
      length={6}
      type="alphanumeric"
      onFilled={onFilled}
    />,
  );
  fireEvent.changeText(screen.getByLabelText('Code'), ' k7m-4qx ');
  expect(onFilled).toHaveBeenCalledWith('K7M4QX');
});
