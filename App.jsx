import { AppProviders } from './src/AppProviders';
import { usePairingLinks } from './src/components/connect/usePairingLinks';
import { useStore } from './src/hooks/useStore';
import { MainNavigator } from './src/navigation/MainNavigator';
import ConnectScreen from './src/screens/ConnectScreen';
import ProfilePickerScreen from './src/screens/ProfilePickerScreen';

function stageOf({ server, profile }) {
  if (!server) {
    return ConnectScreen;
  }
  return profile ? MainNavigator : ProfilePickerScreen;
}

export default function App({ services }) {
  const Stage = useStore(services.session, stageOf);
  usePairingLinks(services);

  return (
    <AppProviders services={services}>
      <Stage />
    </AppProviders>
  );
}
