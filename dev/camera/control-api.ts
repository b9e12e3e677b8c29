import express, { type ErrorRequestHandler, type Router } from 'express';
import { z } from 'zod';

import { cameraStateSchema } from './camera-state';
import { passageOptionsSchema } from './capture';
import type { SimulatedCamera } from './simulated-camera';

const historyOptionsSchema = z.strictObject({
  dayCount: z.int().min(1).max(30),
  end: z.coerce.date().default(() => new Date()),
});

const backlogOptionsSchema = z.strictObject({
  passageCount: z.int().min(1).max(1000),
});

const clockOptionsSchema = z.strictObject({ time: z.coerce.date() });

const recordingsSchema = z.array(
  z
    .strictObject({ start: z.coerce.date(), end: z.coerce.date() })
    .refine(({ start, end }) => start < end, 'start must precede end'),
);

class ControlError extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

const sendError: ErrorRequestHandler = (
  error: unknown,
  _request,
  response,
  next,
) => {
  if (error instanceof z.ZodError) {
    response.status(400).json({ message: z.prettifyError(error) });
  } else if (error instanceof SyntaxError) {
    response.status(400).json({ message: `Malformed JSON: ${error.message}` });
  } else if (error instanceof ControlError) {
    response.status(error.status).json({ message: error.message });
  } else {
    next(error);
  }
};

/** The routes under `/api/cameras`, shared by the control page and the tests. */
export const createControlApi = (
  cameras: ReadonlyMap<string, SimulatedCamera>,
): Router => {
  const getCamera = (id: string) => {
    const camera = cameras.get(id);
    if (!camera) throw new ControlError(404, `No camera has the ID ${id}`);
    return camera;
  };

  const getPoweredCamera = (id: string) => {
    const camera = getCamera(id);
    if (!camera.getSnapshot().state.isPoweredOn) {
      throw new ControlError(409, `Camera ${id} is powered off`);
    }
    return camera;
  };

  const router = express.Router().use(express.json());

  router.get('/', (_request, response) => {
    response.json([...cameras.values()].map((camera) => camera.getSnapshot()));
  });

  router.get('/:id', ({ params }, response) => {
    response.json(getCamera(params.id).getSnapshot());
  });

  router.patch('/:id', ({ params, body }, response) => {
    const camera = getCamera(params.id);
    camera.setState(cameraStateSchema.partial().parse(body));
    response.json(camera.getSnapshot());
  });

  router.post('/:id/passages', ({ params, body }, response) => {
    const options = passageOptionsSchema.parse(body);
    const camera = getPoweredCamera(params.id);
    if (!camera.getSnapshot().detection.enabled && !options.force) {
      throw new ControlError(
        409,
        'Detection is off, so the camera captures nothing',
      );
    }
    response.status(202).json(camera.capturePassage(options));
  });

  router.post('/:id/history', ({ params, body }, response) => {
    const { dayCount, end } = historyOptionsSchema.parse(body);
    response
      .status(202)
      .json(getPoweredCamera(params.id).captureHistory(dayCount, end));
  });

  router.post('/:id/backlog', ({ params, body }, response) => {
    const { passageCount } = backlogOptionsSchema.parse(body);
    response
      .status(202)
      .json(getPoweredCamera(params.id).captureBacklog(passageCount));
  });

  router.post('/:id/clock', ({ params, body }, response) => {
    getCamera(params.id).clock.setTime(clockOptionsSchema.parse(body).time);
    response.sendStatus(204);
  });

  router.post('/:id/reboot', ({ params }, response) => {
    getPoweredCamera(params.id).reboot();
    response.sendStatus(204);
  });

  router.put('/:id/recordings', ({ params, body }, response) => {
    const recordings = recordingsSchema.parse(body);
    const camera = getCamera(params.id);
    camera.setState({ isRecording: false });
    camera.replaceRecordings(recordings);
    response.sendStatus(204);
  });

  return router.use(sendError);
};
