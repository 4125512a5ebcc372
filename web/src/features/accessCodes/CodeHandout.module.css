.handout {
  display: none;
  padding: 12mm;
  color: CanvasText;
  font-size: 15pt;
  line-height: 1.45;
}

.handout header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 10mm;
}

.handout h1 {
  margin: 14mm 0 8mm;
  font-size: 23pt;
  line-height: 1.2;
}

.code {
  padding: 8mm;
  border: 2pt solid;
  border-radius: 8mm;
  text-align: center;
}

.code strong {
  display: block;
  font-size: 44pt;
  letter-spacing: 0.1em;
}

.handout li {
  margin-block: 5mm;
}

.handout footer {
  margin-top: 10mm;
  padding-top: 6mm;
  border-top: 1pt solid;
}

.handout footer p {
  margin: 2mm 0 0;
}

@media print {
  :root:has(.handout) {
    color-scheme: light;
  }

  body:has(> .handout) {
    background: none;
  }

  body:has(> .handout) > :not(.handout) {
    display: none;
  }

  .handout {
    display: block;
  }
}
