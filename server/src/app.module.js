import { Module } from '@nestjs/common';
import { APP_INTERCEPTOR } from '@nestjs/core';
import { AccessModule } from './access/access.module';
import { ArtworkModule } from './artwork/artwork.module';
import { BackupModule } from './backup/backup.module';
import { ChannelsModule } from './channels/channels.module';
import { ClockModule } from './clock/clock.module';
import { CoreModule } from './core.module';
import { DiscoveryModule } from './discovery/discovery.module';
import { DownloadsModule } from './downloads/downloads.module';
import { EditsModule } from './edits/edits.module';
import { FavoritesModule } from './favorites/favorites.module';
import { HistoryModule } from './history/history.module';
import { HomeModule } from './home/home.module';
import { RepeatedCallsInterceptor } from './http/repeatedCalls.interceptor';
import { IdentityModule } from './identity/identity.module';
import { ImportsModule } from './imports/imports.module';
import { IntrosModule } from './intros/intros.module';
import { IptvModule } from './iptv/iptv.module';
import { ItemsModule } from './items/items.module';
import { JobsModule } from './jobs/jobs.module';
import { LibraryModule } from './library/library.module';
import { MusicModule } from './music/music.module';
import { PairingModule } from './pairing/pairing.module';
import { PhotosModule } from './photos/photos.module';
import { PlaybackModule } from './playback/playback.module';
import { PlaylistsModule } from './playlists/playlists.module';
import { PodcastsModule } from './podcasts/podcasts.module';
import { PreviewsModule } from './previews/previews.module';
import { ProfilesModule } from './profiles/profiles.module';
import { ProgressModule } from './progress/progress.module';
import { RadioModule } from './radio/radio.module';
import { ScannerModule } from './scanner/scanner.module';
import { SearchModule } from './search/search.module';
import { SourcesModule } from './sources/sources.module';
import { StudioModule } from './studio/studio.module';
import { SubtitlesModule } from './subtitles/subtitles.module';
import { YoutubeModule } from './youtube/youtube.module';

@Module({
  imports: [
    AccessModule,
    JobsModule,
    ClockModule,
    IdentityModule,
    DiscoveryModule,
    PairingModule,
    ProfilesModule,
    SourcesModule,
    ScannerModule,
    ArtworkModule,
    ItemsModule,
    LibraryModule,
    SearchModule,
    HomeModule,
    ProgressModule,
    FavoritesModule,
    HistoryModule,
    PlaylistsModule,
    MusicModule,
    PhotosModule,
    EditsModule,
    PlaybackModule,
    SubtitlesModule,
    IntrosModule,
    PreviewsModule,
    DownloadsModule,
    ChannelsModule,
    PodcastsModule,
    YoutubeModule,
    RadioModule,
    IptvModule,
    StudioModule,
    ImportsModule,
    BackupModule,
  ],
  providers: [{ provide: APP_INTERCEPTOR, useClass: RepeatedCallsInterceptor }],
})
export class AppModule {
  static with(core) {
    return { module: AppModule, imports: [CoreModule.with(core)] };
  }
}
