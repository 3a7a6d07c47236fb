import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { version } from '../../package.json';

/** Serves the API's description at /openapi.json. */
export function publishOpenApi(app) {
  const about = new DocumentBuilder()
    .setTitle('Porchlight')
    .setVersion(version)
    // Relative, since the API's base has a path through the relay.
    .addServer('.')
    .addBearerAuth(
      { type: 'http', scheme: 'bearer', bearerFormat: 'device token' },
      'device',
    )
    .addApiKey(
      { type: 'apiKey', in: 'header', name: 'X-Profile-Id' },
      'profile',
    )
    .build();
  SwaggerModule.setup(
    'openapi',
    app,
    () => SwaggerModule.createDocument(app, about),
    {
      ui: false,
      raw: ['json'],
      jsonDocumentUrl: 'openapi.json',
    },
  );
}
