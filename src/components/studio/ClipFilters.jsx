import Film from 'lucide-react-native/icons/film';
import Video from 'lucide-react-native/icons/video';
import { formatCount } from '../../../contract/wording/formatText';
import { openSheet } from '../../stores/sheets';
import { ToolButton, ToolRow } from '../library/ToolRow';
import { ChoiceSheet } from '../ui/ChoiceSheet';

const FILTERS = [
  { name: 'camera', title: 'Camera', icon: Video, choices: 'cameras' },
  { name: 'format', title: 'Format', icon: Film, choices: 'formats' },
];

/** The count of a `view` of clips, and its filters by camera and format. */
export function ClipFilters({ view, filters, onChange }) {
  const list = view.data;
  const chosen = FILTERS.map(({ name }) => ({
    name,
    label: filters[name],
  })).filter(({ label }) => label);
  if (!list?.total && !view.isLoading && chosen.length === 0) {
    return null;
  }

  const change = (name, value) => onChange({ ...filters, [name]: value });

  const choose = ({ name, title, choices }) =>
    openSheet(ChoiceSheet, {
      title,
      options: [
        { value: undefined, label: `All ${choices}` },
        ...list[choices].map(value => ({ value, label: value })),
      ],
      value: filters[name],
      onChoose: value => change(name, value),
    });

  return (
    <ToolRow
      count={list && formatCount(list.total, 'clip')}
      filters={chosen}
      onRemoveFilter={name => change(name, undefined)}
    >
      {FILTERS.map(filter => (
        <ToolButton
          key={filter.name}
          icon={filter.icon}
          label={filter.title}
          disabled={!list?.[filter.choices].length}
          onPress={() => choose(filter)}
        />
      ))}
    </ToolRow>
  );
}
