const float PI = 3.14159265;

mat2 createRotation(float angle) {
  return mat2(cos(angle), sin(angle), -sin(angle), cos(angle));
}

vec2 rotatePoint(vec2 point, float angle) {
  return createRotation(angle) * point;
}

// 1 at or below `start`, 0 at or above `end`.
float fadeOut(float start, float end, float value) {
  return 1.0 - smoothstep(start, end, value);
}

// Intersection of two signed distances, with the edge rounded by `radius`.
float intersectRounded(float first, float second, float radius) {
  vec2 offsets = vec2(first, second) + radius;
  return length(max(offsets, 0.0)) + min(max(offsets.x, offsets.y), 0.0) - radius;
}

float hashCell(vec3 cell) {
  uvec3 products = uvec3(ivec3(cell)) * uvec3(1597334673u, 3812015801u, 2798796415u);
  uint bits = products.x ^ products.y ^ products.z;
  bits = (bits ^ (bits >> 15)) * 2246822519u;
  return float((bits ^ (bits >> 13)) >> 8) / 16777216.0;
}

// Value noise in [0, 1] with a period of about one unit.
float sampleNoise(vec3 point) {
  vec3 cell = floor(point + noise_offset);
  vec3 weight = smoothstep(0.0, 1.0, point + noise_offset - cell);
  const vec2 unit = vec2(0.0, 1.0);
  vec4 near = vec4(hashCell(cell), hashCell(cell + unit.yxx), hashCell(cell + unit.xyx), hashCell(cell + unit.yyx));
  vec4 far = vec4(hashCell(cell + unit.xxy), hashCell(cell + unit.yxy), hashCell(cell + unit.xyy), hashCell(cell + 1.0));
  vec4 face = mix(near, far, weight.z);
  vec2 edge = mix(face.xy, face.zw, weight.y);
  return mix(edge.x, edge.y, weight.x);
}

float sampleFractalNoise(vec3 point) {
  const mat3 OCTAVE_TRANSFORM = 2.3 * mat3(0.0, 0.8, 0.6, -0.8, 0.36, -0.48, -0.6, -0.48, 0.64);
  float sum = 0.0, amplitude = 0.395;
  for (int octave = 0; octave < 4; octave++) {
    sum += amplitude * sampleNoise(point);
    point = OCTAVE_TRANSFORM * point;
    amplitude *= 0.7;
  }
  return sum;
}

// Returns the offset to the nearest Voronoi site (xy) and that site's random value (z).
vec3 sampleVoronoi(vec2 point) {
  vec3 nearest = vec3(9.0);
  for (int index = 0; index < 9; index++) {
    vec2 cell = floor(point) + vec2(index % 3 - 1, index / 3 - 1);
    vec2 offset = cell + vec2(hashCell(vec3(cell, 1.0)), hashCell(vec3(cell, 2.0))) - point;
    if (dot(offset, offset) < dot(nearest.xy, nearest.xy)) nearest = vec3(offset, hashCell(vec3(cell, 3.0)));
  }
  return nearest;
}
