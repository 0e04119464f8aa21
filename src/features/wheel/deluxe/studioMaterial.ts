import { Color, ShaderMaterial } from 'three';

const VERTEX_SHADER = /* glsl */ `
  varying vec3 viewNormal;
  varying vec3 viewPosition;

  void main() {
    vec4 transformed = modelViewMatrix * vec4(position, 1.0);
    viewNormal = normalMatrix * normal;
    viewPosition = transformed.xyz;
    gl_Position = projectionMatrix * transformed;
  }
`;

const FRAGMENT_SHADER = /* glsl */ `
  uniform vec3 shadowColor;
  uniform vec3 darkColor;
  uniform vec3 lightColor;
  uniform float gloss;
  uniform float lightAngle;
  varying vec3 viewNormal;
  varying vec3 viewPosition;

  // Returns the brightness of a soft box of the given angular size, seen along the ray.
  float getSoftBox(vec3 ray, vec3 direction, float size) {
    float edge = mix(0.5, 0.12, gloss);
    return 1.0 - smoothstep(size - edge, size + edge, distance(ray, normalize(direction)));
  }

  void main() {
    vec3 normal = normalize(viewNormal);
    // A near eye makes reflections vary across flat parts, as they do on a real object.
    vec3 ray = reflect(normalize(vec3(viewPosition.xy, -320.0)), normal);
    float ambient = 0.2 + 0.16 * normal.y + 0.14 * normal.z;

    float sine = sin(lightAngle);
    float cosine = cos(lightAngle);
    ray.xy = mat2(cosine, sine, -sine, cosine) * ray.xy;
    float key = getSoftBox(ray, vec3(-0.55, 0.7, 0.5), 0.62);
    float fill = getSoftBox(ray, vec3(0.8, -0.35, 0.3), 0.5);
    float back = getSoftBox(ray, vec3(-0.35, -0.7, -0.6), 0.42);
    float wash = 0.5 + 0.5 * sin(4.0 * ray.x - 3.0 * ray.y + 2.5 * ray.z);
    float light = ambient + 0.24 * wash + 0.56 * key + 0.4 * fill + 0.5 * back;

    vec3 color = mix(shadowColor, darkColor, smoothstep(0.05, 0.48, light));
    color = mix(color, lightColor, smoothstep(0.42, 0.95, light));
    float glint = pow(max(dot(ray, normalize(vec3(-0.55, 0.7, 0.5))), 0.0), 22.0);
    gl_FragColor = vec4(mix(color, vec3(1.0), gloss * glint), 1.0);
    #include <colorspace_fragment>
  }
`;

export interface Surface {
  shadowColor: string;
  darkColor: string;
  lightColor: string;
  gloss: number;
}

export interface StudioMaterial {
  material: ShaderMaterial;
  /** `lightAngle` is in radians, clockwise. */
  update: (surface: Surface, lightAngle: number) => void;
}

/**
 * A surface that reflects three computed soft boxes. The standard material would need an environment
 * map, which three prefilters into float render targets that expo-gl does not reliably support.
 */
export function createStudioMaterial(): StudioMaterial {
  const uniforms = {
    shadowColor: { value: new Color() },
    darkColor: { value: new Color() },
    lightColor: { value: new Color() },
    gloss: { value: 1 },
    lightAngle: { value: 0 },
  };
  return {
    material: new ShaderMaterial({
      uniforms,
      vertexShader: VERTEX_SHADER,
      fragmentShader: FRAGMENT_SHADER,
    }),
    update(surface, lightAngle) {
      uniforms.shadowColor.value.set(surface.shadowColor);
      uniforms.darkColor.value.set(surface.darkColor);
      uniforms.lightColor.value.set(surface.lightColor);
      uniforms.gloss.value = surface.gloss;
      uniforms.lightAngle.value = lightAngle;
    },
  };
}
