import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { maxFontScale } from '../../theme/type';
import { BareInput } from '../form/BareInput';
import { FloatingBar } from '../nav/FloatingBar';
import { Dots } from '../ui/Dots';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

/** The floating header as a query field. It shows dots while `isBusy`. */
export function SearchBar({ value, prompt, isBusy, onChange, onSubmit }) {
  const input = useRef(null);

  function clear() {
    onChange('');
    input.current.focus();
  }

  return (
    <FloatingBar>
      <Icon icon={Search} color="textHint" />
      <View style={styles.field}>
        <BareInput
          ref={input}
          role="searchbox"
          label="Search"
          placeholder={prompt}
          value={value}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
          returnKeyType="search"
          autoCapitalize="none"
          autoCorrect={false}
          maxFontSizeMultiplier={maxFontScale.compact}
          style={styles.input}
        />
      </View>
      {isBusy && value !== '' && <Dots size={4} decorative />}
      {value !== '' && (
        <IconButton
          icon={X}
          color="textMuted"
          label="Clear search"
          onPress={clear}
        />
      )}
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  input: { paddingHorizontal: space.md },
});
