import { useState } from 'react';
import { AddressStep } from '../components/connect/AddressStep';
import { CodeStep } from '../components/connect/CodeStep';
import { joinServer } from '../components/connect/joinServer';
import { OtherWays } from '../components/connect/OtherWays';
import { SearchStep } from '../components/connect/SearchStep';
import { useDiscovery } from '../components/connect/useDiscovery';
import { WelcomeFrame } from '../components/connect/WelcomeFrame';
import { ErrorText } from '../components/form/ErrorText';
import { useBackButton } from '../hooks/useBackButton';
import { useServices } from '../hooks/useServices';
import { useStore } from '../hooks/useStore';
import { hostOf } from '../lib/serverAddress';

export default function ConnectScreen() {
  const services = useServices();
  const { revokedBy } = useStore(services.session);
  const discovery = useDiscovery();
  const { servers, isDenied } = discovery;
  const [chosen, setChosen] = useState({ step: 'search' });
  const step = chosen.step === 'search' && isDenied ? 'address' : chosen.step;
  const goTo = next => setChosen({ step: next });
  useBackButton(chosen.step !== 'search', () => goTo('search'));

  async function pairOrAskForCode(server, code) {
    try {
      await joinServer(services, server, code);
    } catch (error) {
      if (error.status !== 403 || code) {
        throw error;
      }
      setChosen({ step: 'code', server });
    }
  }

  return (
    <WelcomeFrame>
      <ErrorText
        message={
          revokedBy &&
          `This phone was signed out of ${revokedBy}. Its downloads and progress are kept for when it connects to that same server.`
        }
      />
      {step === 'search' && (
        <SearchStep discovery={discovery} onChoose={pairOrAskForCode} />
      )}
      {step === 'address' && (
        <AddressStep isDenied={isDenied} onChoose={pairOrAskForCode} />
      )}
      {step === 'code' && (
        <CodeStep
          server={chosen.server}
          suggestedAddress={servers.length === 1 ? hostOf(servers[0].base) : ''}
        />
      )}
      <OtherWays step={step} isDenied={isDenied} onChoose={goTo} />
    </WelcomeFrame>
  );
}
