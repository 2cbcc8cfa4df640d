body {
  background: #08090a;
}

#root {
  position: relative;
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
}

/* A phone draws neither a focus outline on a field nor a permanent scroll bar. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

.system-banner {
  position: fixed;
  top: 8px;
  left: 50%;
  z-index: 1000;
  width: min(400px, 94vw);
  padding: 12px 16px;
  transform: translateX(-50%);
  border-radius: 16px;
  background: #f3f4f6;
  box-shadow: 0 4px 24px #0008;
  color: #111315;
  font: 14px/20px Inter_600SemiBold;
  pointer-events: none;
}

.map-label {
  font: 12px Inter_400Regular;
  text-align: center;
}
