#panel:empty {
  display: none;
}

#panel {
  display: grid;
  align-content: start;
  gap: 24px;
  padding: 16px;
  overflow-y: auto;
  color: #aaabad;
  color-scheme: dark;
  font: 12px/18px Poppins-Medium;
}

#panel section {
  display: grid;
  gap: 6px;
}

#panel .logins {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: inherit;
}

#panel :is(h2, strong) {
  display: block;
  color: #f4f4f5;
  font: 13px/18px Poppins-SemiBold;
}

#panel h2 {
  font-size: 15px;
  margin-bottom: 4px;
}

#panel :is(button, details) {
  padding: 8px 14px;
  border-radius: 14px;
  background: #1b1d21;
  text-align: left;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
  cursor: pointer;
}

#panel button:hover {
  background: #30333a;
}

#panel summary {
  list-style: none;
}

@media (min-width: 760px) {
  #panel {
    width: 330px;
    height: min(860px, 100dvh - 16px);
  }
}
