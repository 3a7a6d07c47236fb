import { Dependencies, Injectable } from '@nestjs/common';
import QRCode from 'qrcode';
import { isReachableFromAway, pairingLink } from '../../../contract/pairing';
import { Config } from '../core/config';
import { httpUrl, isLoopback, reachableHosts } from '../http/homeNetwork';
import { IdentityService } from '../identity/identity.service';
import { PairingService } from '../pairing/pairing.service';
import { NowPlayingService } from '../playback/nowPlaying.service';
import { ProfilesService } from '../profiles/profiles.service';
import { PicturedItemsService } from './picturedItems.service';

@Injectable()
@Dependencies(
  Config,
  IdentityService,
  PairingService,
  ProfilesService,
  NowPlayingService,
  PicturedItemsService,
)
export class ConsoleService {
  constructor(config, identity, pairing, profiles, plays, items) {
    this.config = config;
    this.identity = identity;
    this.pairing = pairing;
    this.profiles = profiles;
    this.plays = plays;
    this.items = items;
  }

  /** What every part of the page may show. */
  async overview() {
    const profiles = await this.profiles.list();
    const server = await this.identity.describeToPaired();
    return {
      server,
      addresses: this.#addressesOf(server),
      isOnNetwork: !reachableHosts(this.config.host).every(isLoopback),
      dataDir: this.config.dataPath(),
      ...(await this.pairing.describeFirstPairing()),
      profiles,
      owners: profiles.filter(profile => profile.isOwner),
    };
  }

  /** An invitation with its link. With `relayUrl`, that works from away too. */
  async invite(choices) {
    const invitation = await this.pairing.createCode(choices);
    if (!invitation.isForAway) {
      this.pairing.allowOneTap();
    }
    const server = await this.identity.describeToPaired();
    const [address, relayUrl] = isReachableFromAway(server)
      ? [server.remoteUrl, server.relayUrl]
      : [this.#addressesOf(server)[0], null];
    const link = pairingLink({ address, code: invitation.code });
    const qrCodeUrl = await QRCode.toDataURL(link, { scale: 10 });
    return { ...invitation, link, qrCodeUrl, relayUrl };
  }

  async nowPlaying(viewer) {
    const plays = await this.plays.list();
    const items = await this.items.byIds(
      viewer,
      plays.map(play => play.itemId),
    );
    return {
      encoderName: this.plays.encoderName,
      plays: plays.map(play => ({
        ...play,
        item: items.find(item => item.id === play.itemId),
      })),
    };
  }

  #addressesOf({ port }) {
    return reachableHosts(this.config.host).map(host => httpUrl(host, port));
  }
}
