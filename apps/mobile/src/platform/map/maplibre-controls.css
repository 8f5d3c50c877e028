.maplibregl-map .maplibregl-ctrl-bottom-left {
  bottom: var(--inset-bottom);
  left: 14px;
  z-index: 0;
}

.maplibregl-map .maplibregl-ctrl.maplibregl-ctrl-attrib,
.maplibregl-map .maplibregl-ctrl-attrib a {
  background: none;
  color: light-dark(#525e6e, #9aa6b6);
  font:
    11px/16px Barlow_400Regular,
    sans-serif;
}
