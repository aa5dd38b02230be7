import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { PROVINCES } from '../../../domain/regions';
import { colors, typography } from '../../../src/styles/theme';
import { isInView, projectPoint } from './camera';

const MIN_DISTRICT_ZOOM = 10;
const DISTRICTS = PROVINCES.flatMap((province) => province.districts);
const PATTERN_ORIGIN = { lat: 37.55, lng: 126.92 };
const PATTERN_SIZE = 640;
const LABEL_SIZE = { width: 96, height: 20 };

// Each path leaves the pattern at the height or offset where it enters, so the tiles join.
const SIDE_STREETS = `M0 40H640M0 84H300M0 172H640M380 220H640M0 262H640M0 500H640M160 548H520M0 596H640
  M44 0V640M92 0V262M196 0V640M244 40V330M300 0V640M352 440V640M380 0V330M484 0V640M532 0V262
  M588 0V640M92 440V640`;
const MAIN_ROADS =
  'M0 126C200 126 380 150 640 126M0 452C220 452 420 430 640 452M144 0C144 220 120 420 144 640M432 0C432 200 460 440 432 640';
const RIVER = 'M-40 368L0 360C120 336 200 322 320 360S520 384 640 360L680 352';
const PARKS = [
  { x: 202, y: 178, width: 92, height: 78 },
  { x: 490, y: 46, width: 92, height: 72 },
  { x: 50, y: 506, width: 80, height: 84 },
  { x: 490, y: 506, width: 92, height: 84 },
];

function isOverlapping({ position: first }, { position: second }) {
  return (
    Math.abs(first.x - second.x) < LABEL_SIZE.width &&
    Math.abs(first.y - second.y) < LABEL_SIZE.height
  );
}

/** Invented streets under the real district names: it suggests a map and needs no tile server. */
export function MapArtwork({ camera, size }) {
  const patternId = useId();
  const { i18n } = useTranslation();
  const origin = projectPoint(PATTERN_ORIGIN, camera, size);
  const labels = (camera.zoom >= MIN_DISTRICT_ZOOM ? DISTRICTS : PROVINCES)
    .map((region) => ({ region, position: projectPoint(region, camera, size) }))
    .filter(({ position }) => isInView(position, size))
    .filter(
      (label, index, all) => !all.slice(0, index).some((other) => isOverlapping(label, other)),
    );

  return (
    <svg width={size.width} height={size.height} style={{ position: 'absolute' }} aria-hidden>
      <pattern
        id={patternId}
        width={PATTERN_SIZE}
        height={PATTERN_SIZE}
        patternUnits="userSpaceOnUse"
        patternTransform={`translate(${origin.x} ${origin.y}) rotate(-14) scale(0.7)`}
      >
        <rect width={PATTERN_SIZE} height={PATTERN_SIZE} fill="#EFE9DC" />
        <path d={SIDE_STREETS} fill="none" stroke="#FBF8F1" strokeWidth={4} />
        {PARKS.map((park) => (
          <rect key={`${park.x},${park.y}`} {...park} rx={10} fill="#D3E4C8" />
        ))}
        <path d={RIVER} fill="none" stroke="#D3E4C8" strokeWidth={76} />
        <path d={RIVER} fill="none" stroke="#BBD6EA" strokeWidth={52} />
        <path d={MAIN_ROADS} fill="none" stroke="#E0D5BE" strokeWidth={14} />
        <path d={MAIN_ROADS} fill="none" stroke="#FFFFFF" strokeWidth={11} />
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
      {labels.map(({ region, position }) => (
        <text
          key={region.code}
          {...position}
          textAnchor="middle"
          fontFamily={typography.caption.fontFamily}
          fontSize={typography.caption.fontSize}
          fill={colors.textSecondary}
          stroke={colors.surface}
          strokeWidth={3}
          paintOrder="stroke"
        >
          {i18n.language === 'ko' ? region.nameKo : region.nameEn}
        </text>
      ))}
    </svg>
  );
}
