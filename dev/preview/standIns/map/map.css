/* As registered numbers these can be in transition, so the camera glides with no rendering by React. */
@property --centre-x {
  syntax: '<number>';
  inherits: true;
  initial-value: 1;
}

@property --centre-y {
  syntax: '<number>';
  inherits: true;
  initial-value: 1;
}

@property --m-per-px {
  syntax: '<number>';
  inherits: true;
  initial-value: 1;
}

.map {
  position: absolute;
  inset: 0;
  contain: strict;
  background: #eadcbf;
  cursor: grab;
  touch-action: none;
  user-select: none;
}

.map-view {
  position: absolute;
  inset: 0;
  transition: 600ms ease-out;
  transition-property: --centre-x, --centre-y, --m-per-px;
}

.map svg {
  width: 100%;
  height: 100%;
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.map g {
  transform: translate(50%, 50%) scale(calc(1 / var(--m-per-px)))
    translate(calc(var(--centre-x) * -1px), calc(var(--centre-y) * -1px));
}

.map g > * {
  vector-effect: non-scaling-stroke;
}

.map-track {
  stroke: #d6bf92;
  stroke-width: clamp(32px / var(--m-per-px), 20px, 140px / var(--m-per-px));
}

.map-gate {
  stroke: #fff;
  stroke-width: 3px;
  stroke-linecap: butt;
}

.map[data-look='satellite'] {
  background:
    radial-gradient(60% 25% at 20% 15%, #b8935f, transparent),
    radial-gradient(70% 30% at 85% 55%, #8a6a42, transparent),
    radial-gradient(60% 25% at 25% 85%, #b08a57, transparent), #9f7c4e;
}

.map[data-look='satellite'] .map-track {
  fill: #6b704055;
  stroke: #d2b483;
}

.map[data-look='no-tiles'] {
  background: #e5e3df;
}

/* In metres, so that a glide is a plain translation, which costs no style pass per frame. */
.map-markers {
  position: absolute;
  top: 50%;
  left: 50%;
  isolation: isolate;
  transform: scale(calc(1 / var(--m-per-px)))
    translate(calc(var(--centre-x) * -1px), calc(var(--centre-y) * -1px));
}

/* Bare, since what glides has its whole style worked out again in each frame. */
.map-place {
  position: absolute;
  will-change: translate;
}

.map-marker {
  position: absolute;
  padding: 0;
  border: 2.5px solid #fff;
  border-radius: 50%;
  background: var(--color);
  color: #fff;
  font:
    13px/1 IBMPlexSansArabic-Bold,
    sans-serif;
  transform: scale(var(--m-per-px)) translate(-50%, -50%);
  transform-origin: 0 0;
}

.map-camel {
  width: 30px;
  height: 30px;
  box-shadow: 0 1px 3px #0a1b3f55;
  cursor: pointer;
}

.map-you {
  width: 18px;
  height: 18px;
  box-shadow: 0 0 0 11px color-mix(in srgb, var(--color) 22%, transparent);
  pointer-events: none;
}
