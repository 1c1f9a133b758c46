import { MAX_PHOTO_LENGTH, Refused } from '@family/core';
import { addMinutes } from 'date-fns';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { finished, Transform, type Readable } from 'node:stream';
import { MAX_BODY_BYTES } from '../../platform/http';
import type { Services } from '../../services';
import { authenticateRequest } from '../sign-in/authenticate-request';

/** Room for sixteen of the largest submissions. */
const MAX_BYTES = 16 * (3 * MAX_PHOTO_LENGTH + MAX_BODY_BYTES);
const MAX_PER_USER = 2;
const PARTNER_CALLS = 4;

interface Upload {
  userId: string;
  bytes: number;
  body: Transform;
}

/**
 * Limits the memory that photo uploads take, and checks the session before reading. Only bytes that have
 * arrived count. When they no longer fit, the oldest unfinished uploads are refused, so that stalled uploads
 * cannot keep others out.
 */
export function createUploadGate(services: Services) {
  const underWay = new Set<Upload>();
  const busy = () =>
    new Refused({
      code: 'too_many_requests',
      until: addMinutes(services.clock.now(), 1).toISOString(),
    });

  function makeRoom() {
    let excess = [...underWay].reduce((total, { bytes }) => total + bytes, -MAX_BYTES);
    for (const upload of underWay) {
      if (excess <= 0) return;
      if (upload.body.writableEnded) continue;
      excess -= upload.bytes;
      underWay.delete(upload);
      upload.body.destroy(busy());
    }
  }

  return async (
    { ip, headers, raw }: FastifyRequest,
    reply: FastifyReply,
    payload: Readable,
  ): Promise<Readable> => {
    if (Number(headers['content-length']) <= MAX_BODY_BYTES) return payload;
    const { userId } = await authenticateRequest(services, {
      ip,
      authorization: headers.authorization,
    });
    if ([...underWay].filter((other) => other.userId === userId).length >= MAX_PER_USER)
      throw busy();

    const upload: Upload = {
      userId,
      bytes: 0,
      body: new Transform({
        transform(chunk: Buffer, _encoding, done) {
          upload.bytes += chunk.length;
          makeRoom();
          done(null, chunk);
        },
      }),
    };
    underWay.add(upload);
    const free = () => underWay.delete(upload);
    finished(reply.raw, (hungUp) => {
      // A complete upload is still submitted if its sender disconnects, so it keeps its room.
      if (hungUp && raw.complete)
        setTimeout(free, PARTNER_CALLS * services.settings.partnerTimeLimitMs).unref();
      else free();
    });
    // Fastify stops listening once it has refused a body as too large, and an unheard error would end the process.
    return payload.pipe(upload.body).on('error', () => {});
  };
}
