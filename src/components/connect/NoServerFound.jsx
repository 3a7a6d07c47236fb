import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button } from '../ui/Button';
import { Steps } from '../ui/Steps';
import { StepHeading } from './StepHeading';

const TITLE = 'No server found';
const STEPS = [
  'Start the Porchlight server on the computer that holds your media.',
  'Open its console in a browser there, and add your folders.',
  'Put this phone on the same Wi-Fi as that computer.',
];

export function NoServerFound({ onSearchAgain }) {
  useAnnouncement(TITLE);
  return (
    <>
      <StepHeading title={TITLE} hint="Setting one up takes three steps." />
      <Steps steps={STEPS} />
      <Button label="Search again" onPress={onSearchAgain} />
    </>
  );
}
