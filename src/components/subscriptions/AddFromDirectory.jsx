import { useState } from 'react';
import {
  directoryQuery,
  podcastDirectory,
} from '../../../contract/subscriptions';
import {
  chooseDirectory,
  fetchDirectory,
  searchDirectory,
} from '../../api/subscriptions';
import { useForm } from '../../hooks/useForm';
import { useServerView } from '../../hooks/useServerView';
import { useServices } from '../../hooks/useServices';
import { ADDRESS_INPUT, Field } from '../form/Field';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Txt } from '../ui/Txt';
import { ViewStates } from '../ui/ViewStates';
import { AddSheet } from './AddSheet';
import { DirectoryResult } from './DirectoryResult';

function ChooseDirectory({ onChosen, onKeep, ...sheetProps }) {
  const { client } = useServices();
  const form = useForm({
    schema: podcastDirectory,
    initialValues: { url: '' },
    refusalField: 'url',
    onSubmit: values => chooseDirectory(client, values).then(onChosen),
  });

  return (
    <AddSheet {...sheetProps} form={form} label="Use this directory">
      <Txt variant="supporting" color="textMuted">
        Searching needs a podcast directory. None is built in, since a directory
        sees what you search for.
      </Txt>
      <Field
        label="Directory address"
        hint="Any in the iTunes Search format, such as itunes.apple.com/search."
        {...ADDRESS_INPUT}
        {...form.field('url')}
      />
      {onKeep && (
        <Button variant="plain" label="Keep the one I have" onPress={onKeep} />
      )}
    </AddSheet>
  );
}

function SearchDirectory({ url, onChange, ...sheetProps }) {
  const { client } = useServices();
  const [results, setResults] = useState(null);
  const form = useForm({
    schema: directoryQuery,
    initialValues: { q: '' },
    refusalField: 'q',
    onSubmit: async query =>
      setResults((await searchDirectory(client, query)).items),
  });

  return (
    <AddSheet {...sheetProps} form={form} label="Find podcasts" isDirty={false}>
      <Field
        label="Name or subject"
        hint={`Searches ${url}`}
        {...form.field('q')}
        returnKeyType="search"
      />
      {results?.map(result => (
        <DirectoryResult key={result.feedUrl} result={result} />
      ))}
      {results?.length === 0 && (
        <Txt variant="supporting" color="textMuted">
          Nothing was found. Try fewer words, or add it by its address.
        </Txt>
      )}
      {!results?.length && (
        <Button
          variant="plain"
          label="Use another directory"
          onPress={onChange}
        />
      )}
    </AddSheet>
  );
}

/** Searches the podcast directory, after asking for its address the first time. */
export function AddFromDirectory(sheetProps) {
  const [isChanging, setIsChanging] = useState(false);
  const directory = useServerView('podcastDirectory', (client, signal) =>
    fetchDirectory(client, { signal }),
  );
  const url = directory.data?.url;
  const keep = () => setIsChanging(false);

  if (!directory.data) {
    return (
      <Sheet title="Add a podcast">
        {sheetProps.header(false)}
        <ViewStates view={directory} padded />
      </Sheet>
    );
  }
  return url && !isChanging ? (
    <SearchDirectory
      {...sheetProps}
      url={url}
      onChange={() => setIsChanging(true)}
    />
  ) : (
    <ChooseDirectory
      {...sheetProps}
      onChosen={() => directory.refresh().then(keep)}
      onKeep={url && keep}
    />
  );
}
