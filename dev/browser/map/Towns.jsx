import {useEffect, useState} from 'react';
import {useDebounced} from '../../../src/hooks/useDebounced';
import {colors} from '../../../src/theme';

const CITY_POPULATION = 100_000;
const PEOPLE_PER_KM2 = 3000;

function useTowns({lat, lon}, radiusKm) {
  const [towns, setTowns] = useState([]);
  const view = useDebounced(`lat=${lat}&lon=${lon}&radiusKm=${radiusKm}`, 150);
  useEffect(() => {
    const request = new AbortController();
    fetch(`/api/dev/towns?${view}`, {signal: request.signal})
      .then(response => response.json())
      .then(({items}) => items && setTowns(items))
      // Offline, the map works on without new names.
      .catch(() => {});
    return () => request.abort();
  }, [view]);
  return towns;
}

// Towns come largest first, so those keep their names where space is short.
function withRoomForName(towns) {
  const collide = (a, b) =>
    Math.abs(a.top - b.top) < 30 &&
    Math.abs(a.left - b.left) < (a.name.length + b.name.length) * 4 + 10;
  return towns.reduce(
    (named, town) =>
      named.some(other => collide(town, other)) ? named : [...named, town],
    [],
  );
}

/** Real towns from the gazetteer, each a disc as large as its population. */
export default function Towns({projection, centre, reachKm}) {
  const towns = useTowns(centre, reachKm + 10).map(town => ({
    ...town,
    ...projection.toPixel(town),
    isCity: town.population >= CITY_POPULATION && !town.isDistrict,
  }));
  const radiusOf = town =>
    Math.sqrt(town.population / PEOPLE_PER_KM2 / Math.PI) *
    projection.pixelsPerKm(town);

  return (
    <>
      <g fill="#FFFBF0" opacity={0.85}>
        {towns.map(town => (
          <circle
            key={town.id}
            cx={town.left}
            cy={town.top}
            r={radiusOf(town)}
          />
        ))}
      </g>
      {withRoomForName(towns).map(({id, name, left, top, isCity}) => (
        <g key={id} transform={`translate(${left} ${top})`}>
          <circle r={isCity ? 3 : 2} fill={colors.outline} />
          {/* From an attribute, because a map's lettering is no part of the app's own text. */}
          <foreignObject x={-100} y={3} width={200} height={20}>
            <div className={isCity ? 'town city' : 'town'} data-name={name} />
          </foreignObject>
        </g>
      ))}
    </>
  );
}
