.desk {
  display: flex;
  flex: 1;
  gap: 40px;
  align-items: center;
  justify-content: center;
  background: #dfe5e8;
  color: #0a1b3f;
  font:
    14px/1.6 IBMPlexSansArabic-Regular,
    sans-serif;
}

.desk iframe {
  width: 390px;
  height: min(800px, 100vh - 32px);
  border: 0;
  border-radius: 28px;
  background: #f5f8f9;
  box-shadow:
    0 0 0 6px #0a1b3f,
    0 20px 48px #0a1b3f44;
}

.desk aside {
  width: 290px;
  max-height: 100vh;
  overflow: auto;
}

.desk :is(h1, h2) {
  margin: 20px 0 6px;
  font:
    22px IBMPlexSansArabic-Bold,
    sans-serif;
}

.desk h2 {
  color: #055083;
  font-size: 15px;
}

.desk code {
  user-select: all;
}

.desk label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 4px 0;
}

.desk select {
  width: 170px;
  padding: 6px 8px;
  border: 1px solid #b4bec6;
  border-radius: 8px;
  background: #fff;
  color: inherit;
  font: inherit;
}
