// The body is modelled in wheel units around the y axis, with the face in the plane y = 0.

import {
  CylinderGeometry,
  LatheGeometry,
  SphereGeometry,
  Vector2,
  type BufferGeometry,
} from 'three';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';

import { distributeAngles, toRadians } from '../../../components/backdrop';
import { BODY_RADIUS, DELUXE_DEPTH, DELUXE_GEM_COUNT, STYLE_SPECS } from '../styleSpecs';

const { faceRadius, hubRadius } = STYLE_SPECS.deluxe3d;
const LATHE_SEGMENT_COUNT = 128;
const DOME_HEIGHT = 9;
const CHANNEL = { innerRadius: faceRadius + 3.6, outerRadius: BODY_RADIUS - 7, height: 3 };
const GEM_ORBIT_RADIUS = (CHANNEL.innerRadius + CHANNEL.outerRadius) / 2;
const GEM_RADIUS = 3.2;
const HUB_GEM_RADIUS = 5.2;

type ProfilePoint = [radius: number, height: number];

/** Returns points on an ellipse. Angle 0 faces away from the axis and 90 faces the viewer. */
function createCurve(
  [centerRadius, centerHeight]: ProfilePoint,
  [halfWidth, halfHeight]: ProfilePoint,
  startAngle: number,
  endAngle: number,
): ProfilePoint[] {
  return Array.from({ length: 13 }, (_, index) => {
    const angle = toRadians(startAngle + ((endAngle - startAngle) * index) / 12);
    return [
      centerRadius + halfWidth * Math.cos(angle),
      centerHeight + halfHeight * Math.sin(angle),
    ];
  });
}

/** Revolves a profile that runs from the outer back to the inner front, so its faces point outward. */
function revolveProfile(
  profile: ProfilePoint[],
  segmentCount = LATHE_SEGMENT_COUNT,
): BufferGeometry {
  return new LatheGeometry(
    profile.map(([radius, height]) => new Vector2(radius, height)),
    segmentCount,
  );
}

function repeatAroundAxis(geometry: BufferGeometry, count: number): BufferGeometry[] {
  return distributeAngles(count, 180 / count).map((angle) =>
    geometry.clone().rotateY(toRadians(angle)),
  );
}

export function createMetalGeometry(): BufferGeometry {
  const frontRing = createCurve([BODY_RADIUS - 3.8, 1.5], [3.8, 4.6], -70, 180);
  const innerLip = createCurve([faceRadius + 1.7, 2], [2.2, 2.8], 0, 180);
  const backRing = createCurve([BODY_RADIUS - 3, 3 - DELUXE_DEPTH], [3, 3], -90, 80);
  const gemSetting = revolveProfile(
    createCurve([GEM_RADIUS + 0.2, CHANNEL.height + 0.6], [0.7, 1.6], -30, 180),
    8,
  );
  const stud = new SphereGeometry(1, 8, 6).translate(0, CHANNEL.height, GEM_ORBIT_RADIUS);
  const flute = new CylinderGeometry(2, 2, DELUXE_DEPTH - 4, 8, 1, true);
  return mergeGeometries([
    revolveProfile(frontRing),
    revolveProfile([...innerLip, [faceRadius - 0.5, -0.5]]),
    revolveProfile(backRing),
    revolveProfile(createCurve([hubRadius - 1.8, 0.5], [1.8, 2.4], -20, 180), 64),
    revolveProfile(createCurve([0, 1.5], [hubRadius - 4.2, DOME_HEIGHT - 1.5], 0, 90), 64),
    ...repeatAroundAxis(gemSetting.translate(0, 0, GEM_ORBIT_RADIUS), DELUXE_GEM_COUNT),
    ...repeatAroundAxis(stud, DELUXE_GEM_COUNT * 7),
    revolveProfile(createCurve([HUB_GEM_RADIUS + 0.2, DOME_HEIGHT - 1], [0.8, 1.2], -40, 180), 32),
    // The face hides the flutes of the far half, and the face is not part of this scene.
    ...distributeAngles(144)
      .filter((angle) => angle < 80 || angle > 280)
      .map((angle) =>
        flute
          .clone()
          .translate(0, -DELUXE_DEPTH / 2, BODY_RADIUS - 3)
          .rotateY(toRadians(angle)),
      ),
  ]);
}

export function createEnamelGeometry(): BufferGeometry {
  const channelHalfWidth = (CHANNEL.outerRadius - CHANNEL.innerRadius) / 2 + 1;
  return mergeGeometries([
    revolveProfile(
      createCurve([GEM_ORBIT_RADIUS, CHANNEL.height - 1], [channelHalfWidth, 1], 0, 180),
    ),
    revolveProfile([
      [BODY_RADIUS - 3, 2 - DELUXE_DEPTH],
      [BODY_RADIUS - 3, 0],
    ]),
    revolveProfile(createCurve([hubRadius - 4, 1], [1.6, 1.4], 0, 180), 64),
  ]);
}

/** An eight-sided stone with two rows of facets, standing on y = 0. */
function createGem(radius: number): BufferGeometry {
  const profile: ProfilePoint[] = [
    [radius, 0],
    [radius * 0.55, radius * 0.45],
    [0, radius * 0.62],
  ];
  // Without an index, each facet gets its own flat normal.
  const gem = revolveProfile(profile, 8).toNonIndexed();
  gem.computeVertexNormals();
  return gem;
}

export function createGemGeometry(): BufferGeometry {
  const rimGem = createGem(GEM_RADIUS).translate(0, CHANNEL.height + 1.6, GEM_ORBIT_RADIUS);
  return mergeGeometries([
    ...repeatAroundAxis(rimGem, DELUXE_GEM_COUNT),
    createGem(HUB_GEM_RADIUS).translate(0, DOME_HEIGHT - 0.4, 0),
  ]);
}
