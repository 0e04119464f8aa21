import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { Mesh, OrthographicCamera, Scene, WebGLRenderer, type BufferGeometry } from 'three';

import { toRadians } from '../../../components/backdrop';
import { mixColors } from '../../../theme';
import { BODY_EXTENT } from '../body/svgBodies';
import { BLACK, WHITE, type Finish } from '../finishes';
import { DELUXE_TILT_ANGLE, STYLE_SPECS } from '../styleSpecs';
import { createEnamelGeometry, createGemGeometry, createMetalGeometry } from './bodyGeometry';
import { createStudioMaterial, type Surface } from './studioMaterial';

export interface BodyRenderer {
  /** `highlightAngle` is in degrees, clockwise. */
  render: (finish: Finish, highlightAngle: number) => void;
  dispose: () => void;
}

interface PartDefinition {
  createGeometry: () => BufferGeometry;
  getSurface: (finish: Finish) => Surface;
}

const PART_DEFINITIONS: readonly PartDefinition[] = [
  {
    createGeometry: createMetalGeometry,
    getSurface: ({ metal, gloss }) => ({
      shadowColor: metal.shadow,
      darkColor: metal.dark,
      lightColor: mixColors(metal.light, metal.highlight, 0.6),
      gloss: Math.max(gloss, 0.6),
    }),
  },
  {
    createGeometry: createEnamelGeometry,
    getSurface: ({ enamel, paint }) => ({
      shadowColor: mixColors(enamel, BLACK, 0.5),
      darkColor: enamel,
      lightColor: mixColors(enamel, paint, 0.4),
      gloss: 0.3,
    }),
  },
  {
    createGeometry: createGemGeometry,
    getSurface: ({ pointer }) => ({
      shadowColor: mixColors(pointer, BLACK, 0.6),
      darkColor: pointer,
      lightColor: mixColors(pointer, WHITE, 0.5),
      gloss: 1,
    }),
  },
];

interface BufferSize {
  drawingBufferWidth: number;
  drawingBufferHeight: number;
}

/** The context's WebGL members are typed by the DOM library, which this project does not load. */
function getBufferSize(gl: ExpoWebGLRenderingContext): { width: number; height: number } {
  const { drawingBufferWidth, drawingBufferHeight } = gl as ExpoWebGLRenderingContext & BufferSize;
  return { width: drawingBufferWidth, height: drawingBufferHeight };
}

/** Returns the members of a canvas that WebGLRenderer uses. A phone has no canvas element. */
function createCanvas(gl: ExpoWebGLRenderingContext): HTMLCanvasElement {
  const canvas = {
    ...getBufferSize(gl),
    getContext: () => gl,
    addEventListener: () => undefined,
    removeEventListener: () => undefined,
  };
  return canvas as unknown as HTMLCanvasElement;
}

/** Draws the Deluxe rim and hub on a transparent background. The face shows through the middle. */
export function createBodyRenderer(gl: ExpoWebGLRenderingContext): BodyRenderer {
  const renderer = new WebGLRenderer({ canvas: createCanvas(gl), alpha: true });
  // The GL view shares the face's vertical scale, so the frustum is shorter by the same factor.
  const halfHeight = BODY_EXTENT * STYLE_SPECS.deluxe3d.verticalScale;
  const camera = new OrthographicCamera(
    -BODY_EXTENT,
    BODY_EXTENT,
    halfHeight,
    -halfHeight,
    -BODY_EXTENT,
    BODY_EXTENT,
  );
  const scene = new Scene();
  scene.rotation.x = toRadians(90 - DELUXE_TILT_ANGLE);
  const parts = PART_DEFINITIONS.map(({ createGeometry, getSurface }) => ({
    ...createStudioMaterial(),
    geometry: createGeometry(),
    getSurface,
  }));
  scene.add(...parts.map(({ geometry, material }) => new Mesh(geometry, material)));

  return {
    render(finish, highlightAngle) {
      for (const { update, getSurface } of parts)
        update(getSurface(finish), toRadians(highlightAngle));
      const { width, height } = getBufferSize(gl);
      renderer.setViewport(0, 0, width, height);
      renderer.render(scene, camera);
      gl.endFrameEXP();
    },
    dispose() {
      for (const { geometry, material } of parts) {
        geometry.dispose();
        material.dispose();
      }
      renderer.dispose();
    },
  };
}
