// Cone-traced lighting. It has no sampling noise, so one pass already gives a usable picture.
const int DIFFUSE_CONE_COUNT = 3, CONE_TAP_COUNT = 5, SHADOW_STEP_COUNT = 12;
const float DIFFUSE_CONE_TANGENT = 0.6, SURFACE_OFFSET = 0.0004;

// The R2 low-discrepancy sequence over passes, starting at (0.5, 0.5).
vec2 getPassOffset() {
  return fract(0.5 + float(pass_index) * vec2(0.75487767, 0.56984029));
}

vec3 sampleSky(vec3 direction) {
  float skyline = 2.0 * lighting.skyline_height * sampleNoise(vec3(direction.xz * 4.0, 0.0));
  float variation = sampleNoise(direction * 11.0);
  vec3 sky = lighting.sky_colour * (0.7 + 0.4 * direction.y + 0.25 * variation);
  return mix(lighting.skyline_colour * (0.3 + 1.4 * variation), sky, smoothstep(-0.02, 0.02, direction.y - skyline));
}

// Mean radiance of the sky and the ground within `spread` of `direction`, ignoring the car.
vec3 sampleSurroundings(vec3 origin, vec3 direction, float spread, vec3 sky) {
  float groundZ = origin.z + direction.z * (origin.y - getGroundY()) / max(-direction.y, 0.05);
  float openness = smoothstep(-0.35, 0.55, groundZ - body.panel_z);
  vec3 toSun = normalize(lighting.sun_direction);
  vec3 sunlight = lighting.sun_colour * toSun.y * smoothstep(-0.4, 0.2, toSun.z);
  vec3 groundRadiance = ground.colour * (0.75 * lighting.sky_colour + sunlight) * (0.04 + 0.96 * openness);
  return mix(groundRadiance, sky, smoothstep(-spread, spread, direction.y));
}

vec3 getMeanSky(vec3 direction) {
  return mix(lighting.skyline_colour, 1.1 * lighting.sky_colour, smoothstep(-0.5, 0.5, direction.y - lighting.skyline_height));
}

// Unoccluded fraction of a cone, from the scene's distance at geometrically spaced points.
float traceCone(vec3 origin, vec3 direction, float tangent) {
  float visibility = 1.0;
  float range = 0.0035 * pow(3.0, getPassOffset().y);
  for (int tap = 0; tap < CONE_TAP_COUNT; tap++, range *= 3.0) {
    float clearance = measureScene(origin + direction * range).distance / (range * tangent);
    visibility = min(visibility, clamp(0.22 + 0.85 * clearance, 0.1, 1.0));
  }
  return pow(visibility, lighting.occlusion_exponent);
}

float traceSunShadow(vec3 origin, vec3 toSun) {
  float visibility = 1.0;
  float range = 0.002 + 0.002 * getPassOffset().x;
  for (int stepIndex = 0; stepIndex < SHADOW_STEP_COUNT && visibility > 0.0; stepIndex++) {
    float clearance = measureScene(origin + toSun * range).distance;
    visibility = min(visibility, smoothstep(-0.3, 1.0, clearance / (range * (lighting.sun_spread + 0.06))));
    range += max(clearance, 0.55 * range);
  }
  float foliage = smoothstep(0.42, 0.55, sampleNoise(3.0 * cross(origin, toSun)));
  return visibility * (1.0 - lighting.foliage_shadow * foliage);
}

vec3 gatherDiffuseLight(vec3 point, vec3 geometricNormal, vec3 normal) {
  vec3 tangent = normalize(cross(geometricNormal, vec3(1.0, 0.01, 0.02)));
  vec3 light = vec3(0.0);
  for (int cone = 0; cone < DIFFUSE_CONE_COUNT; cone++) {
    float turn = (float(cone) + getPassOffset().x - 0.5) / float(DIFFUSE_CONE_COUNT);
    vec2 slope = rotatePoint(vec2(1.0, 0.0), 2.0 * PI * turn);
    vec3 direction = normalize(geometricNormal + slope.x * tangent + slope.y * cross(geometricNormal, tangent));
    float weight = max(dot(normal, direction), 0.0) / dot(geometricNormal, direction);
    vec3 incoming = sampleSurroundings(point, direction, DIFFUSE_CONE_TANGENT, getMeanSky(direction));
    light += weight * incoming * traceCone(point, direction, DIFFUSE_CONE_TANGENT);
  }
  return light / float(DIFFUSE_CONE_COUNT);
}

vec3 gatherReflectedLight(vec3 point, vec3 geometricNormal, vec3 direction, float alpha) {
  float spread = min(0.02 + 2.0 * alpha, 0.9);
  vec3 sky = mix(sampleSky(direction), getMeanSky(direction), smoothstep(0.0, 0.22, alpha));
  // Tilting the cone towards the normal stops the surface from occluding itself.
  float visibility = traceCone(point, normalize(direction + 0.6 * geometricNormal), 0.45);
  return sampleSurroundings(point, direction, spread, sky) * visibility;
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
  vec3 specular = mix(mix(vec3(0.04), material.albedo, material.metallic), vec3(1.0), grazing * (1.0 - material.roughness) * (1.0 - material.roughness));
  vec3 diffuse = material.albedo * (1.0 - material.metallic);

  vec3 toSun = normalize(lighting.sun_direction);
  float highlight = evaluateHighlight(normal, -direction, toSun, min(alpha + 0.4 * lighting.sun_spread, 1.0));
  vec3 sunlight = lighting.sun_colour * traceSunShadow(point, toSun);
  return sunlight * (diffuse * max(dot(normal, toSun), 0.0) + specular * highlight)
    + diffuse * gatherDiffuseLight(point, geometricNormal, normal)
    + specular * gatherReflectedLight(point, geometricNormal, reflect(direction, normal), alpha);
}
