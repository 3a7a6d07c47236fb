import Zeroconf from 'react-native-zeroconf';

const SERVICE = { type: 'porchlight', protocol: 'tcp' };
const IOS_POLICY_DENIED = -65570;

async function checkAccess() {
  const zeroconf = new Zeroconf();
  try {
    return await zeroconf.checkLocalNetworkAccess(SERVICE);
  } catch {
    return 'unknown';
  } finally {
    zeroconf.removeDeviceListeners();
  }
}

function browse({ onFound, onLost, onDenied }) {
  const zeroconf = new Zeroconf();
  const idsByServiceName = new Map();

  zeroconf.on('resolved', ({ name, txt, ipv4, port }) => {
    // A numeric address also suits Cast devices, which ignore the home's DNS.
    if (txt?.id && ipv4.length > 0) {
      idsByServiceName.set(name, txt.id);
      onFound({ id: txt.id, name: txt.name ?? name, host: ipv4[0], port });
    }
  });
  zeroconf.on('remove', name => {
    if (idsByServiceName.has(name)) {
      onLost?.(idsByServiceName.get(name));
    }
  });
  zeroconf.on('error', ({ domain, code }) => {
    if (domain === 'DNSSD' && code === IOS_POLICY_DENIED) {
      onDenied?.();
    }
  });
  zeroconf.scan(SERVICE);

  return () => {
    zeroconf.stop();
    zeroconf.removeDeviceListeners();
  };
}

export const discovery = { checkAccess, browse };
