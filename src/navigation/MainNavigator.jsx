import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ImportWatcher } from '../components/imports/ImportWatcher';
import { HasDock } from '../components/ui/HasDock';
import { useIsTablet } from '../hooks/useIsTablet';
import { routes } from './routes';
import { screenKindOf } from './screenKinds';
import { StackChrome } from './StackChrome';
import { tabs } from './tabs';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const noTabBar = () => null;
const withChrome = props => <StackChrome {...props} />;
const asStackScreen = ({ route, children }) => (
  <HasDock value={screenKindOf(route).hasDock}>{children}</HasDock>
);

function Tabs() {
  return (
    <>
      <ImportWatcher />
      <Tab.Navigator tabBar={noTabBar} screenOptions={{ headerShown: false }}>
        {tabs.map(({ name, component }) => (
          <Tab.Screen key={name} name={name} component={component} />
        ))}
      </Tab.Navigator>
    </>
  );
}

/** The app as an open profile sees it: the tabs, and the screens pushed over them. */
export function MainNavigator() {
  const isTablet = useIsTablet();

  return (
    <Stack.Navigator
      layout={withChrome}
      screenLayout={asStackScreen}
      screenOptions={{
        headerShown: false,
        orientation: isTablet ? 'default' : 'portrait_up',
      }}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      {routes.map(({ name, component }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={screenKindOf({ name }).options}
        />
      ))}
    </Stack.Navigator>
  );
}
