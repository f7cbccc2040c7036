.map-ground {
  position: absolute;
  background: #e2f0dc;
  font:
    11px -apple-system,
    Roboto,
    Arial,
    sans-serif;
  pointer-events: none;
}

.town {
  color: #566583;
  text-align: center;
  text-shadow: 0 0 3px #fff;
  white-space: nowrap;
}

.town.city {
  color: #1e2b4f;
  font-size: 13px;
  font-weight: 600;
}

.town::after {
  content: attr(data-name);
}
