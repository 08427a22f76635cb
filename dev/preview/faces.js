import {sampleStill} from '../face/stills.js';

const querystring = {
  type: 'object',
  properties: {
    take: {type: 'integer', default: 1},
    degrees: {type: 'integer', minimum: -45, maximum: 45},
    printed: {type: 'boolean'},
  },
};

/** The pictures that the stand-in camera sees. */
export default async function faceRoutes(app) {
  app.get('/:name', {schema: {querystring}}, async ({params, query}, reply) => {
    const still = await sampleStill(params.name, query);
    return reply
      .type('image/jpeg')
      .header('cache-control', 'max-age=60')
      .send(still);
  });
}
