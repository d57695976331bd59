"""Large generated clubs for the benchmarks. A seed fixes all but ids, addresses and tokens."""
