import { Field } from '../form/Field';

const NUMBER = { inputMode: 'numeric' };
const LIST = { autoCapitalize: 'words', hint: 'Put a comma between them.' };
// In these fields Return starts a new line.
const LINES = {
  multiline: true,
  returnKeyType: 'default',
  submitBehavior: 'newline',
  onSubmitEditing: undefined,
};
const NAMES = {
  ...LINES,
  autoCapitalize: 'words',
  autoCorrect: false,
  hint: 'One name a line.',
};

const INPUTS = {
  title: { label: 'Title', autoCapitalize: 'words' },
  artist: { label: 'Artist', autoCapitalize: 'words' },
  season: { label: 'Season', ...NUMBER, hint: 'Specials are season 0.' },
  episode: { label: 'Episode', ...NUMBER },
  discNo: { label: 'Disc', ...NUMBER },
  trackNo: { label: 'Track', ...NUMBER },
  year: { label: 'Year', ...NUMBER },
  description: { label: 'Description', ...LINES },
  genres: { label: 'Genres', ...LIST },
  moods: { label: 'Moods', ...LIST },
  ageRating: {
    label: 'Age rating',
    autoCapitalize: 'characters',
    autoCorrect: false,
    hint: 'A rating such as PG-13, or an age such as 12.',
  },
  director: { label: 'Directors', ...NAMES },
  actor: { label: 'Cast', ...NAMES },
  collection: { label: 'Collection', autoCapitalize: 'words' },
};

/** A field for each value of a form from editForm.js. */
export function EditFields({ form }) {
  const errors = { ...form.errors, actor: form.errors.people };
  return Object.keys(form.values).map(name => (
    <Field
      key={name}
      {...form.field(name)}
      {...INPUTS[name]}
      error={errors[name]}
    />
  ));
}
