.map-view,
.map-labels {
  position: absolute;
  inset: 0;
  z-index: 0;
  width: 100%;
  height: 100%;
  direction: ltr;
}

.map-view.leaflet-container {
  background: none;
}

.map-labels {
  pointer-events: none;
}

.map-marker {
  position: absolute;
  display: flex;
  width: max-content;
  padding: 0;
  border: 0;
  background: none;
  filter: drop-shadow(0 1px 1.5px rgb(15 23 42 / 22%));
}

button.map-marker {
  cursor: pointer;
  pointer-events: auto;
}

.map-marker-center {
  translate: -50% -50%;
}

.map-marker-bottom {
  translate: -50% -100%;
}
