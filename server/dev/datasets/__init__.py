"""Large generated clubs for the benchmarks. A seed fixes everything but ids and tokens."""
