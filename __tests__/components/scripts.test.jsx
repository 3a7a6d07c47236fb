import { render, screen } from '@testing-library/react-native';
import { joinFacts } from '../../contract/wording/formatText';
import { Title } from '../../src/components/ui/Title';
import { textStyles } from '../../src/theme/type';

const ARABIC = 'باب الحارة';

test("an Arabic title's letters stay joined", () => {
  render(<Title text={ARABIC} />);
  expect(screen.getByRole('heading')).toHaveStyle({ letterSpacing: 0 });
});

test('a Japanese title counts as long by its width', () => {
  render(<Title text="千と千尋の神隠し 完全版 スタジオ特別編集版" />);
  expect(screen.getByRole('heading')).toHaveStyle(textStyles.headingMedium);
});

test('an Arabic name is set apart from the facts beside it', () => {
  expect(joinFacts(ARABIC, 2006)).toBe(`\u2068${ARABIC}\u2069 · 2006`);
});
