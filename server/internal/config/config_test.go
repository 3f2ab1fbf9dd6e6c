package config_test

import (
	"log/slog"
	"net/netip"
	"testing"

	"github.com/stretchr/testify/require"

	"arrivo/internal/config"
)

func setValidEnvironment(t *testing.T) {
	for name, value := range map[string]string{
		"DATABASE_URL": "postgres://db.example/arrivo", "JWT_SECRET": "a-secret-that-is-32-bytes-long-!",
		"SMTP_URL": "smtp://mail.example", "MAIL_FROM": "arrivo@example.com", "PUBLIC_URL": "https://arrivo.example/",
		"DATABASE_MAX_CONNECTIONS": "", "HTTP_ADDR": "", "METRICS_ADDR": "", "TRUSTED_PROXIES": "", "LOG_LEVEL": "",
	} {
		t.Setenv(name, value)
	}
}

func TestDefaultsServeNoMetricsAndTrustNoProxy(t *testing.T) {
	setValidEnvironment(t)

	settings, err := config.LoadServer()

	require.NoError(t, err)
	require.Empty(t, settings.MetricsAddr)
	require.Empty(t, settings.TrustedProxies)
	require.Equal(t, slog.LevelInfo, settings.LogLevel)
}

func TestTrustedProxiesAcceptAddressesAndPrefixes(t *testing.T) {
	setValidEnvironment(t)
	t.Setenv("TRUSTED_PROXIES", "192.0.2.7, 198.51.100.0/24,2001:db8::1")

	settings, err := config.LoadServer()

	require.NoError(t, err)
	require.Equal(t, config.Networks{
		netip.MustParsePrefix("192.0.2.7/32"), netip.MustParsePrefix("198.51.100.0/24"), netip.MustParsePrefix("2001:db8::1/128"),
	}, settings.TrustedProxies)
}

func TestInvalidSettingNamesItsVariable(t *testing.T) {
	for variable, invalidValues := range map[string][]string{
		"DATABASE_URL":             {""},
		"DATABASE_MAX_CONNECTIONS": {"1", "-1", "many"},
		"JWT_SECRET":               {"", "short"},
		"SMTP_URL":                 {""},
		"MAIL_FROM":                {""},
		"PUBLIC_URL":               {"", "arrivo.example", "ftp://arrivo.example", "https://arrivo.example/?a=1", "https://a:b@arrivo.example", "://"},
		"TRUSTED_PROXIES":          {"proxy.example", "192.0.2.0/33"},
		"LOG_LEVEL":                {"verbose"},
	} {
		for _, value := range invalidValues {
			setValidEnvironment(t)
			t.Setenv(variable, value)

			_, err := config.LoadServer()

			require.ErrorContains(t, err, variable, "value %q", value)
		}
	}
}

func TestErrorOmitsTheJWTSecret(t *testing.T) {
	setValidEnvironment(t)
	t.Setenv("JWT_SECRET", "hunter2")

	_, err := config.LoadServer()

	require.EqualError(t, err, "JWT_SECRET must be at least 32 bytes, got 7")
}
