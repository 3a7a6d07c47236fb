// The library puts a 2 before Media3's codes, whose 3000s to 5000s stand for
// parsing, decoding and audio output.
const ANDROID_FORMAT_CODE = /^2[345]\d{3}$/;

const IOS_FORMAT_CODES = [
  -11821, // AVErrorDecodeFailed
  -11828, // AVErrorFileFormatNotRecognized
  -11829, // AVErrorFileFailedToParse
  -11833, // AVErrorDecoderNotFound
  -11853, // AVErrorFailedToParse
];

/** Whatever is not known to be the file's fault is worth another try. */
export function describeVideoError(error) {
  const isFormat =
    ANDROID_FORMAT_CODE.test(error.errorCode) ||
    IOS_FORMAT_CODES.includes(error.code);
  return {
    kind: isFormat ? 'format' : 'network',
    detail: error.errorString ?? error.localizedDescription ?? String(error),
  };
}
