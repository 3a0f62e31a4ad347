layout(local_size_x = 8, local_size_y = 8) in;

// Sums over passes. Mask channels: rim, sidewall, tread, unloaded tyre disc (occluded parts too).
layout(rgba32f, binding = 0) uniform image2D radiance_sum;
layout(rgba32f, binding = 1) uniform image2D mask_sum;

const int PRIMARY_STEP_COUNT = 160, SECONDARY_STEP_COUNT = 56;
const float PRIMARY_TOLERANCE = 0.00004, SECONDARY_TOLERANCE = 0.0002, SURFACE_OFFSET = 0.0006;

// The R2 low-discrepancy sequence over passes, shifted per pixel and per `dimension`.
vec2 sampleUnitSquare(int dimension) {
  vec2 pixel = vec2(gl_GlobalInvocationID.xy);
  vec2 shift = vec2(hashCell(vec3(pixel, 2 * dimension)), hashCell(vec3(pixel, 2 * dimension + 1)));
  return fract(shift + float(pass_index) * vec2(0.75487767, 0.56984029));
}

vec3 sampleUnitSphere(vec2 random) {
  float y = 2.0 * random.x - 1.0;
  vec2 ring = rotatePoint(vec2(sqrt(1.0 - y * y), 0.0), 2.0 * PI * random.y);
  return vec3(ring.x, y, ring.y);
}

vec3 sampleDiffuseDirection(vec3 normal, int dimension) {
  return normalize(normal + 0.999 * sampleUnitSphere(sampleUnitSquare(dimension)));
}

vec3 sampleGgxNormal(vec3 normal, float alpha) {
  vec2 random = sampleUnitSquare(2);
  vec3 tangent = normalize(cross(normal, vec3(0.8, 0.01, 0.02)));
  vec2 slope = rotatePoint(vec2(alpha * sqrt(random.x / (1.001 - random.x)), 0.0), 2.0 * PI * random.y);
  return normalize(normal + slope.x * tangent + slope.y * cross(normal, tangent));
}

vec3 sampleSky(vec3 direction) {
  float skyline = 2.0 * lighting.skyline_height * sampleNoise(vec3(direction.xz * 4.0, 0.0));
  float variation = sampleNoise(direction * 11.0);
  if (direction.y < skyline) return lighting.skyline_colour * (0.3 + 1.4 * variation);
  return lighting.sky_colour * (0.7 + 0.4 * direction.y + 0.25 * variation);
}

vec3 sampleSunlight(vec3 point, vec3 normal) {
  vec3 toSun = normalize(normalize(lighting.sun_direction) + lighting.sun_spread * sampleUnitSphere(sampleUnitSquare(3)));
  if (dot(normal, toSun) <= 0.0) return vec3(0.0);
  if (traceRay(point, toSun, SECONDARY_STEP_COUNT, SECONDARY_TOLERANCE).part != SKY) return vec3(0.0);
  float foliage = smoothstep(0.42, 0.55, sampleNoise(3.0 * cross(point, normalize(lighting.sun_direction))));
  return lighting.sun_colour * (1.0 - lighting.foliage_shadow * foliage);
}

// Radiance that arrives at `origin` from `direction`, with one diffuse bounce.
vec3 traceIndirectLight(vec3 origin, vec3 direction) {
  Nearest hit = traceRay(origin, direction, SECONDARY_STEP_COUNT, SECONDARY_TOLERANCE);
  if (hit.part == SKY) return sampleSky(direction);
  vec3 point = origin + direction * min(hit.distance, 6.0);
  vec3 normal = hit.part == GROUND ? vec3(0.0, 1.0, 0.0) : computeNormal(point);
  point += 3.0 * SURFACE_OFFSET * normal;
  int nextPart = traceRay(point, sampleDiffuseDirection(normal, 4), SECONDARY_STEP_COUNT / 2, SECONDARY_TOLERANCE).part;
  vec3 ambient = lighting.sky_colour * (nextPart == SKY ? vec3(0.9) : nextPart == GROUND ? 0.7 * ground.colour : vec3(0.05));
  vec3 direct = sampleSunlight(point, normal) * max(dot(normal, normalize(lighting.sun_direction)), 0.0);
  return getMeanAlbedo(point, hit.part) * (ambient + direct);
}

// GGX lobe times the cosine of incidence, without the Fresnel factor.
float evaluateHighlight(vec3 normal, vec3 toViewer, vec3 toLight, float alpha) {
  vec3 halfway = normalize(toViewer + toLight);
  float alignment = max(dot(normal, halfway), 0.0);
  float denominator = alignment * alignment * (alpha * alpha - 1.0) + 1.0;
  float incidence = max(dot(toLight, halfway), 0.3);
  return alpha * alpha / (4.0 * denominator * denominator * incidence * incidence) * max(dot(normal, toLight), 0.0);
}

vec3 shadeSurface(vec3 point, vec3 direction, int part) {
  vec3 geometricNormal = part == GROUND ? vec3(0.0, 1.0, 0.0) : computeNormal(point);
  Material material = computeMaterial(point, part);
  vec3 normal = normalize(geometricNormal + material.normalOffset);
  point += SURFACE_OFFSET * geometricNormal;

  float alpha = material.roughness * material.roughness;
  float grazing = pow(clamp(1.0 + dot(normal, direction), 1e-4, 1.0), 5.0);
  vec3 specular = mix(mix(vec3(0.04), material.albedo, material.metallic), vec3(1.0), grazing * (1.0 - material.roughness));
  vec3 diffuse = material.albedo * (1.0 - material.metallic);

  vec3 toSun = normalize(lighting.sun_direction);
  float highlight = evaluateHighlight(normal, -direction, toSun, min(alpha + 0.4 * lighting.sun_spread, 1.0));
  vec3 radiance = sampleSunlight(point, geometricNormal) * (diffuse * max(dot(normal, toSun), 0.0) + specular * highlight);
  for (int lobe = 0; lobe < 2; lobe++) {
    bool isDiffuse = lobe == 0;
    vec3 bounce = isDiffuse ? sampleDiffuseDirection(normal, 1) : reflect(direction, sampleGgxNormal(normal, alpha));
    if (dot(bounce, geometricNormal) > 0.0) radiance += (isDiffuse ? diffuse : specular) * traceIndirectLight(point, bounce);
  }
  return radiance;
}

// Returns the ray's distance to the wheel-space plane at `z` (x) and the radius there (y).
vec2 intersectWheelPlane(vec3 direction, float z) {
  vec3 origin = convertToWheelSpace(camera.position);
  vec3 localDirection = convertToWheelSpace(direction);
  float rayDistance = (z - origin.z) / localDirection.z;
  bool isFacing = origin.z > z && rayDistance > 0.0;
  return vec2(rayDistance, isFacing ? length(origin.xy + rayDistance * localDirection.xy) : 1e4);
}

vec4 computeMasks(vec3 direction, Nearest hit) {
  vec2 lipCrossing = intersectWheelPlane(direction, getRimLipZ() - 0.003);
  bool isOccluder = (hit.part == BODY || hit.part == VERGE || hit.part == TYRE) && hit.distance < lipCrossing.x;
  bool isRim = hit.part == RIM || (lipCrossing.y < tyre.rim_radius && !isOccluder);
  bool isRubber = hit.part == TYRE && !isRim;
  vec3 local = convertToWheelSpace(camera.position + direction * hit.distance);
  bool isSidewall = length(local.xy) < getShoulderBoundaryRadius() && local.z > 0.5 * tyre.half_width;
  float shoulderZ = tyre.half_width - 0.7 * tyre.sidewall_curvature - 0.3 * tyre.shoulder_radius;
  bool isInDisc = intersectWheelPlane(direction, shoulderZ).y < getShoulderBoundaryRadius();
  return vec4(isRim, isRubber && isSidewall, isRubber && !isSidewall, isInDisc);
}

vec3 sampleCameraRay(ivec2 pixel, ivec2 size) {
  vec2 screen = (2.0 * (vec2(pixel) + sampleUnitSquare(0)) - vec2(size)) / float(max(size.x, size.y));
  screen = rotatePoint(screen, camera.roll) * camera.half_field_tangent;
  vec3 forward = normalize(camera.target - camera.position);
  vec3 right = normalize(cross(forward, vec3(0.0, 1.0, 0.0)));
  return normalize(forward + screen.x * right - screen.y * cross(right, forward));
}

void main() {
  ivec2 pixel = ivec2(gl_GlobalInvocationID.xy);
  vec3 direction = sampleCameraRay(pixel, imageSize(radiance_sum));
  Nearest hit = traceRay(camera.position, direction, PRIMARY_STEP_COUNT, PRIMARY_TOLERANCE);
  vec3 point = camera.position + direction * hit.distance;
  vec4 radiance = vec4(hit.part == SKY ? sampleSky(direction) : min(shadeSurface(point, direction, hit.part), 12.0), 1.0);
  vec4 masks = computeMasks(direction, hit);
  if (pass_index > 0) {
    radiance += imageLoad(radiance_sum, pixel);
    masks += imageLoad(mask_sum, pixel);
  }
  imageStore(radiance_sum, pixel, radiance);
  imageStore(mask_sum, pixel, masks);
}
