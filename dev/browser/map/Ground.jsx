import {colors, mapColors} from '../../../src/theme';
import {roundStep} from './projection';
import Towns from './Towns';

const LONGEST_STEP = 110;
const LINES = Array.from({length: 31}, (_, index) => index - 15);

// Lines of latitude and longitude, so that open country still shows movement.
function Graticule({projection, centre, width, height}) {
  const step = roundStep(LONGEST_STEP / projection.pixelsPerKm(centre) / 111);
  const nth = (degrees, n) => (Math.round(degrees / step) + n) * step;
  const path = LINES.map(n => {
    const {left, top} = projection.toPixel({
      lat: nth(centre.lat, n),
      lon: nth(centre.lon, n),
    });
    return `M${left} 0V${height}M0 ${top}H${width}`;
  });
  return <path d={path.join('')} stroke={colors.navy} opacity={0.07} />;
}

function Area({projection, area}) {
  const {left, top} = projection.toPixel(area);
  return (
    <circle
      cx={left}
      cy={top}
      r={area.radiusKm * projection.pixelsPerKm(area)}
      fill={mapColors.areaFill}
      stroke={mapColors.areaEdge}
    />
  );
}

function Scale({pixelsPerKm}) {
  const km = roundStep(LONGEST_STEP / pixelsPerKm);
  return (
    <g transform="translate(12 22)">
      <text fill={colors.ink} x={4}>
        {km < 1 ? `${Math.round(km * 1000)} m` : `${km} km`}
      </text>
      <path
        d={`M0 0v5h${km * pixelsPerKm}v-5`}
        fill="none"
        stroke={colors.ink}
      />
    </g>
  );
}

/** All of the map that cannot be touched. It has no street data, so it draws none. */
export default function Ground({projection, area, width, height}) {
  const centre = projection.toPosition({left: width / 2, top: height / 2});
  const pixelsPerKm = projection.pixelsPerKm(centre);
  return (
    <svg className="map-ground" width={width} height={height} aria-hidden>
      <Towns
        {...{projection, centre}}
        reachKm={Math.max(width, height) / 2 / pixelsPerKm}
      />
      <Graticule {...{projection, centre, width, height}} />
      {area && <Area projection={projection} area={area} />}
      <Scale pixelsPerKm={pixelsPerKm} />
    </svg>
  );
}
