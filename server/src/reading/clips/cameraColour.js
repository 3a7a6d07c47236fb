// A matrix is nine numbers, row by row. RGB is linear, with Rec. 709's primaries.

const RGB_TO_XYZ = [
  0.412453, 0.35758, 0.180423, 0.212671, 0.71516, 0.072169, 0.019334, 0.119193,
  0.950227,
];
const THREE = [0, 1, 2];

const matrixOf = cellAt =>
  THREE.flatMap(row => THREE.map(column => cellAt(row, column)));

const sumOf = termAt => termAt(0) + termAt(1) + termAt(2);

const multiply = (a, b) =>
  matrixOf((row, column) => sumOf(n => a[row * 3 + n] * b[n * 3 + column]));

const transform = (matrix, colour) =>
  THREE.map(row => sumOf(n => matrix[row * 3 + n] * colour[n]));

function invert(matrix) {
  const at = (row, column) => matrix[(row % 3) * 3 + (column % 3)];
  const cofactor = (row, column) =>
    at(row + 1, column + 1) * at(row + 2, column + 2) -
    at(row + 1, column + 2) * at(row + 2, column + 1);
  const determinant = sumOf(n => at(0, n) * cofactor(0, n));
  return matrixOf((row, column) => cofactor(column, row) / determinant);
}

/** From a sensor's balanced colours to RGB, given their way to XYZ. */
export const rgbMatrixThrough = cameraToXyz =>
  multiply(invert(RGB_TO_XYZ), cameraToXyz);

/** The same from a DNG's ColorMatrix, scaled so that white stays white. */
export function rgbMatrixOf(xyzToCamera) {
  const rgbToCamera = multiply(xyzToCamera, RGB_TO_XYZ);
  const white = transform(rgbToCamera, [1, 1, 1]);
  return invert(
    matrixOf((row, column) => rgbToCamera[row * 3 + column] / white[row]),
  );
}

/** The temperature of the light that a sensor saw as `neutral`, by McCamy's formula. */
export function kelvinOf(neutral, xyzToCamera) {
  const xyz = transform(invert(xyzToCamera), neutral);
  const [x, y] = xyz.map(share => share / sumOf(n => xyz[n]));
  const n = (x - 0.332) / (0.1858 - y);
  return 449 * n ** 3 + 3525 * n ** 2 + 6823.3 * n + 5520.33;
}
