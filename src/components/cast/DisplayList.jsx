import Tv from 'lucide-react-native/icons/tv';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { closeSheet } from '../../stores/sheets';
import { layout, space } from '../../theme/tokens';
import { ErrorText } from '../form/ErrorText';
import { Dots } from '../ui/Dots';
import { SheetRow } from '../ui/SheetRow';
import { Txt } from '../ui/Txt';
import { useCast } from './useCast';

/** Looks for Cast displays for as long as it shows, and connects to the one tapped. */
export function DisplayList() {
  const { cast } = useServices().platform;
  const { displays, connection, displayName } = useCast();
  const [problem, setProblem] = useState(null);
  const isConnecting = connection === 'connecting';

  useEffect(() => {
    cast
      .findDisplays()
      .catch(() => setProblem("This phone can't use Google Cast."));
    return () => {
      cast.stopFinding();
    };
  }, [cast]);

  useEffect(() => {
    if (connection === 'connected') {
      closeSheet();
    }
  }, [connection]);

  function connect({ id, name }) {
    setProblem(null);
    cast
      .connect(id)
      .catch(() =>
        setProblem(`Can't connect to ${name}. Check that it's switched on.`),
      );
  }

  return (
    <>
      {displays.map(display => (
        <SheetRow
          key={display.id}
          icon={Tv}
          label={display.name}
          reason={
            isConnecting && display.name === displayName
              ? 'Connecting…'
              : undefined
          }
          disabled={isConnecting}
          onPress={() => connect(display)}
        />
      ))}
      {problem ? (
        <ErrorText message={problem} />
      ) : (
        <View style={styles.searching}>
          <Dots decorative size={4} />
          <Txt variant="supporting" color="textMuted">
            Looking for displays
          </Txt>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  searching: {
    minHeight: layout.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
  },
});
