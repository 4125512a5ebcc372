.page {
  display: grid;
  grid-template-columns: minmax(0, 1fr) minmax(0, 1fr);
  min-height: 100dvh;
  background: var(--senda-gradient-hero);
}

.hero {
  position: relative;
  display: flex;
  flex-direction: column;
  padding: 48px 56px;
  color: var(--senda-onFill);
  isolation: isolate;
}

.watermark {
  position: absolute;
  inset: 0;
  z-index: -1;
  width: 100%;
  height: 100%;
  fill: none;
  stroke: var(--senda-heroWatermark);
  stroke-linecap: round;
}

.introduction {
  margin-block: auto;
}

.tagline {
  max-width: 11em;
  margin: 0 0 32px;
  font-size: 2.5rem;
  font-weight: 700;
  line-height: 1.15;
  letter-spacing: -0.02em;
}

.highlights {
  display: grid;
  justify-items: start;
  gap: 12px;
  margin: 0;
  padding: 0;
}

.highlights li {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 13px 22px 13px 18px;
  border-radius: var(--mantine-radius-xl);
  background: var(--senda-heroCard);
  font-size: var(--mantine-font-size-md);
  font-weight: 500;
}

.panel {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 28px;
  padding: 32px 20px 24px;
  border-radius: 40px 0 0 40px;
  background: var(--senda-surface);
}

.content {
  width: 100%;
  max-width: 25rem;
  margin-block: auto;
}

@media (max-width: 56em) {
  .page {
    grid-template-columns: minmax(0, 1fr);
    grid-template-rows: auto 1fr;
  }

  .hero {
    align-items: center;
    padding: 44px 20px;
  }

  .introduction,
  .watermark {
    display: none;
  }

  .panel {
    padding-top: max(32px, 9vw);
    border-radius: 28px 28px 0 0;
  }

  .content {
    margin-top: 0;
  }
}
