/* Narrow enough to leave the header's buttons free on both sides. */
.banner {
  position: fixed;
  z-index: 10000;
  inset: 6px 60px auto;
  display: flex;
  min-height: 68px;
  border-radius: 16px;
  background: #fff;
  box-shadow: 0 6px 24px #0a1b3f55;
  animation: banner-in 200ms ease-out;
}

.banner button {
  padding: 8px 12px;
  border: 0;
  background: none;
  color: #55606e;
  font:
    20px/18px IBMPlexSansArabic-Regular,
    sans-serif;
  cursor: pointer;
}

.banner .banner-text {
  flex: 1;
  min-width: 0;
  padding-inline-end: 0;
  font-size: 13px;
  text-align: start;
  overflow-wrap: break-word;
}

.banner strong {
  display: block;
  color: #0a1b3f;
  font:
    14px/22px IBMPlexSansArabic-SemiBold,
    sans-serif;
}

@keyframes banner-in {
  from {
    translate: 0 -100%;
  }
}
