// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/netip"
	"net/url"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
)

const (
	minJWTSecretBytes      = 32
	minDatabaseConnections = 2
)

// Database is all that the migrate command needs.
type Database struct {
	URL            string `env:"DATABASE_URL,notEmpty"`
	MaxConnections int32  `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
}

// Server is the configuration of the other commands.
type Server struct {
	Database  Database
	JWTSecret string  `env:"JWT_SECRET,notEmpty"`
	SMTPURL   string  `env:"SMTP_URL,notEmpty"`
	MailFrom  string  `env:"MAIL_FROM,notEmpty"`
	PublicURL url.URL `env:"PUBLIC_URL,notEmpty"`
	HTTPAddr  string  `env:"HTTP_ADDR"           envDefault:":8080"`
	// MetricsAddr is empty when metrics are not served.
	MetricsAddr    string     `env:"METRICS_ADDR"`
	TrustedProxies Networks   `env:"TRUSTED_PROXIES"`
	LogLevel       slog.Level `env:"LOG_LEVEL"       envDefault:"info"`
}

// Networks is a comma-separated list of IP addresses and CIDR prefixes.
type Networks []netip.Prefix

// UnmarshalText implements encoding.TextUnmarshaler.
func (n *Networks) UnmarshalText(text []byte) error {
	for item := range strings.SplitSeq(string(text), ",") {
		item = strings.TrimSpace(item)
		if address, err := netip.ParseAddr(item); err == nil {
			item = fmt.Sprintf("%s/%d", address, address.BitLen())
		}
		prefix, err := netip.ParsePrefix(item)
		if err != nil {
			return fmt.Errorf("each item must be an IP address or a CIDR prefix, got %q", item)
		}
		*n = append(*n, prefix)
	}
	return nil
}

// LoadDatabase reads and validates the database settings.
func LoadDatabase() (Database, error) {
	settings, err := parseEnvironment[Database]()
	if err != nil {
		return Database{}, err
	}
	return settings, settings.validate()
}

// LoadServer reads and validates all settings.
func LoadServer() (Server, error) {
	settings, err := parseEnvironment[Server]()
	if err != nil {
		return Server{}, err
	}
	return settings, errors.Join(settings.Database.validate(), settings.validateJWTSecret(), settings.validatePublicURL())
}

func (d Database) validate() error {
	if d.MaxConnections < minDatabaseConnections {
		return fmt.Errorf("DATABASE_MAX_CONNECTIONS must be at least %d, got %d", minDatabaseConnections, d.MaxConnections)
	}
	return nil
}

func (s Server) validateJWTSecret() error {
	if len(s.JWTSecret) < minJWTSecretBytes {
		return fmt.Errorf("JWT_SECRET must be at least %d bytes, got %d", minJWTSecretBytes, len(s.JWTSecret))
	}
	return nil
}

// validatePublicURL requires a URL to which a path can be appended, and that is safe to put in an email.
func (s Server) validatePublicURL() error {
	base := url.URL{Scheme: s.PublicURL.Scheme, Host: s.PublicURL.Host, Path: s.PublicURL.Path}
	if (base.Scheme != "https" && base.Scheme != "http") || base.Host == "" || base != s.PublicURL {
		return fmt.Errorf("PUBLIC_URL must be an http or https URL without credentials, query or fragment, got %q", s.PublicURL.Redacted())
	}
	return nil
}

// parseEnvironment names the variable in a parse error, where the library names the Go field.
func parseEnvironment[T any]() (T, error) {
	settings, err := env.ParseAs[T]()
	if parseError, ok := errors.AsType[env.ParseError](err); ok {
		field, isServerField := reflect.TypeFor[Server]().FieldByName(parseError.Name)
		if !isServerField {
			field, _ = reflect.TypeFor[Database]().FieldByName(parseError.Name)
		}
		variable, _, _ := strings.Cut(field.Tag.Get("env"), ",")
		return settings, fmt.Errorf("%s is invalid: %w", variable, parseError.Err)
	}
	return settings, err
}
