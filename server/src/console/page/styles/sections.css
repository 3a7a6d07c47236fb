/* Sources */
.types {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(8rem, 1fr));
  gap: 12px;
}

.types .card {
  display: grid;
  align-content: start;
  padding-right: 8px;
  transition: scale 120ms, border-color 200ms;
}

.types .card:hover {
  border-color: var(--brand);
}

.types .card:active,
.tile:active {
  scale: 0.98;
}

.types .emblem {
  margin-bottom: 20px;
}

.source {
  display: grid;
  gap: 14px;
  padding-bottom: 8px;
}

.source .foot {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  margin-inline: -12px;
}

.source .foot p {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 10px;
  padding: 4px 12px;
}

.source .actions {
  gap: 0;
  margin-left: auto;
}

.folders {
  height: min(17rem, 36dvh);
  overflow-y: auto;
  border: var(--hairline);
  border-radius: 12px;
  background: var(--ground);
}

.folders > * {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: 44px;
  padding: 6px 14px;
  outline-offset: -2px;
}

.folders button:is(:hover, :active) {
  background: var(--brand-wash);
}

.folders span {
  flex: 1;
}

.folders .icon {
  color: var(--text-hint);
}

.path {
  font-weight: 500;
}

/* The locked page */
.locked .card {
  max-width: 35rem;
}

.locked .path {
  color: var(--text-main);
  white-space: nowrap;
}

/* Pairing */
.invitation {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 28px 48px;
  padding: clamp(20px, 4vw, 32px);
}

.invitation .ways {
  display: grid;
  flex: 1 1 20rem;
  gap: 24px;
}

.invitation dl {
  display: flex;
  flex-wrap: wrap;
  gap: 16px 40px;
}

.invitation :is(.address, .code) {
  font-size: 1.625rem;
  user-select: all;
}

.invitation .code {
  color: var(--brand);
  font-weight: 600;
  letter-spacing: 0.18em;
}

.invitation .link {
  word-break: break-all;
  user-select: all;
}

.invitation figure {
  display: grid;
  justify-items: center;
  gap: 8px;
}

.invitation img {
  width: 200px;
  height: 200px;
  border-radius: 12px;
}

.waiting::before {
  content: '';
  display: inline-block;
  width: 8px;
  height: 8px;
  margin-right: 8px;
  border-radius: 50%;
  background: var(--positive);
  animation: pulse 900ms infinite alternate;
}

/* Pictures */
.picture {
  position: relative;
  display: grid;
  place-items: center;
  aspect-ratio: 1;
  overflow: hidden;
  border-radius: 8px;
  background: var(--brand-wash);
  color: var(--brand);
  font-size: 1.75rem;
}

.picture.poster {
  aspect-ratio: 2 / 3;
}

.picture:is(.still, .backdrop, .logo) {
  aspect-ratio: 16 / 9;
}

.picture.circle {
  border-radius: 50%;
}

.picture.channel {
  border-radius: 30%;
}

.picture.channel img {
  background: var(--field-edge);
}

.picture img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

/* A logo may be white or black on nothing, and both show on a middle tone. */
.picture.logo img {
  padding: 8px;
  background: var(--field-edge);
  object-fit: contain;
}

.tiles {
  --narrowest: clamp(5rem, 24vw, 7.5rem);
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(var(--narrowest), 1fr));
  gap: 20px 12px;
}

.tiles.still {
  --narrowest: clamp(8rem, 36vw, 12rem);
}

.tile {
  display: grid;
  align-content: start;
  border-radius: 8px;
  transition: scale 120ms;
}

.tile .title {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
  margin-top: 8px;
  font-weight: 500;
  line-height: 1.3;
}

.tile:hover .title {
  color: var(--brand);
}

.role {
  display: grid;
  grid-template-columns: 32% 1fr;
  align-items: center;
  gap: 20px;
}

.role .picture:is(.poster, .square, .circle, .channel) {
  max-width: 7rem;
  margin: auto;
}

.role .actions {
  margin-block: 8px 4px;
}

/* Now playing */
.play {
  display: flex;
  align-items: start;
  gap: 20px;
}

.play .picture {
  flex: 0 0 5rem;
}

.play .picture.still {
  flex-basis: min(12rem, 28%);
}

.play .stack {
  flex: 1;
}

/* Server */
.fact {
  display: flex;
  justify-content: space-between;
  gap: 24px;
}

.fact dt {
  flex: none;
  font-weight: 500;
}

.fact dd {
  color: var(--text-muted);
  text-align: end;
}
