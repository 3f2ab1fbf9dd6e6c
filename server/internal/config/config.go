// Package config reads the server's settings from environment variables.
package config

import (
	"fmt"
	"log/slog"
	"net/netip"
	"net/url"

	"github.com/caarlos0/env/v11"
)

const minJWTSecretBytes = 32

// Database is all that the migrate command needs.
type Database struct {
	URL            string `env:"DATABASE_URL,notEmpty"`
	MaxConnections int32  `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
}

// Server is the configuration of the other commands.
type Server struct {
	Database       Database
	JWTSecret      string         `env:"JWT_SECRET,notEmpty"`
	SMTPURL        string         `env:"SMTP_URL,notEmpty"`
	MailFrom       string         `env:"MAIL_FROM,notEmpty"`
	PublicURL      url.URL        `env:"PUBLIC_URL,notEmpty"`
	HTTPAddr       string         `env:"HTTP_ADDR"           envDefault:":8080"`
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`
	LogLevel       slog.Level     `env:"LOG_LEVEL"           envDefault:"info"`
}

// LoadDatabase reads the database settings.
func LoadDatabase() (Database, error) { return env.ParseAs[Database]() }

// LoadServer reads and validates all settings.
func LoadServer() (Server, error) {
	settings, err := env.ParseAs[Server]()
	if err != nil {
		return Server{}, err
	}
	if len(settings.JWTSecret) < minJWTSecretBytes {
		return Server{}, fmt.Errorf("JWT_SECRET must be at least %d bytes, got %d", minJWTSecretBytes, len(settings.JWTSecret))
	}
	if scheme := settings.PublicURL.Scheme; (scheme != "https" && scheme != "http") || settings.PublicURL.Host == "" {
		return Server{}, fmt.Errorf("PUBLIC_URL must be an http or https URL, got %q", settings.PublicURL.String())
	}
	return settings, nil
}
