import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { createFakeServer } from '../../dev/fakeServer';
import DetailScreen from '../../src/screens/DetailScreen';
import EditItemScreen from '../../src/screens/EditItemScreen';
import MatchScreen from '../../src/screens/MatchScreen';
import PersonScreen from '../../src/screens/PersonScreen';
import { renderWithServices } from './renderWithServices';

const Stack = createNativeStackNavigator();

/**
 * Opens Detail for the first of `items`, on a fake server that holds them and
 * that `prepare(server)` may change first. `onPlay` is a mock that gets the
 * Player's params.
 */
export async function renderDetail(items, { prepare, profile } = {}) {
  const server = createFakeServer({ items });
  prepare?.(server);
  const onPlay = jest.fn();

  function Player({ route }) {
    useEffect(() => {
      onPlay(route.params);
    }, [route.params]);
    return null;
  }

  const phone = await renderWithServices(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen
        name="Detail"
        component={DetailScreen}
        initialParams={{ itemId: items[0].id }}
      />
      <Stack.Screen name="Person" component={PersonScreen} />
      <Stack.Screen name="EditItem" component={EditItemScreen} />
      <Stack.Screen name="Match" component={MatchScreen} />
      <Stack.Screen name="Player" component={Player} />
    </Stack.Navigator>,
    { server, profile },
  );
  return { ...phone, onPlay };
}
