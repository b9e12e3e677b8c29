import type { components } from './schema';

type Schemas = components['schemas'];

export type CameraStatus = Schemas['CameraStatus'];
export type SignalQuality = CameraStatus['signal'];
export type CardState = CameraStatus['card'];

export type DetectionSettings = Schemas['DetectionSettings'];
export type DetectionLevel = DetectionSettings['level'];
export type DetectionRequest = Schemas['DetectionRequest'];
export type DetectionValues = Schemas['DetectionValues'];

export type Passage = Schemas['Passage'];
export type PassageCategory = Passage['category'];
export type PassagePage = Schemas['PassagePage'];

export type LinkRequest = Schemas['LinkRequest'];
export type LinkResponse = Schemas['LinkResponse'];
export type LinkedPhone = Schemas['LinkedPhone'];
export type LiveSession = Schemas['LiveSession'];
export type ReplayStream = Schemas['ReplayStream'];
export type PhoneNotification = Schemas['Notification'];
export type PushRegistration = Schemas['PushRegistration'];
export type ErrorBody = Schemas['ErrorBody'];
export type TalkRequest = Schemas['TalkRequest'];
export type TalkAck = Schemas['TalkAck'];
export type TalkEnded = Schemas['TalkEnded'];
