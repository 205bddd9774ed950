.call-back {
  display: flex;
  flex-direction: column;
  gap: 12px;
  text-align: start;
}
